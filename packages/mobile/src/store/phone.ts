// Whether the app is on screen, and what it has been allowed to use.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission, PermissionState } from '../device/permissions';

interface PhoneState {
  foreground: boolean;
  permissions: Partial<Record<Permission, PermissionState>>;
}

const initialState: PhoneState = { foreground: false, permissions: {} };

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    foregroundChanged(phone, { payload }: PayloadAction<boolean>) {
      phone.foreground = payload;
    },
    permissionRead(
      phone,
      {
        payload,
      }: PayloadAction<{ permission: Permission; state: PermissionState }>
    ) {
      phone.permissions[payload.permission] = payload.state;
    },
  },
});

export const { foregroundChanged, permissionRead } = phoneSlice.actions;
