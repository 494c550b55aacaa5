// Push registration and notification settings.

import type { NotificationSettings } from '@kickstand/shared';
import { api } from './base';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    registerPushToken: build.mutation<
      void,
      { token: string; platform: string }
    >({
      query: body => ({ url: '/push-tokens', method: 'POST', body }),
    }),
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => '/me/notifications',
      providesTags: ['Notifications'],
    }),
    changeNotificationSettings: build.mutation<
      NotificationSettings,
      Partial<NotificationSettings>
    >({
      query: body => ({ url: '/me/notifications', method: 'PATCH', body }),
      invalidatesTags: ['Notifications'],
      // The switch moves at once, and moves back if the change is not saved.
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            settings => Object.assign(settings, changes)
          )
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const {
  useGetNotificationSettingsQuery,
  useChangeNotificationSettingsMutation,
} = notificationsApi;
