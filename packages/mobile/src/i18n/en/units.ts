// Units and times. `i18n/format.ts` fills them in.

export const units = {
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  percent: '{{value}}%',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h {{minutes}} min',
  justNow: 'just now',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  unknown: '–',
};
