// Riding data and trips.

export const trips = {
  period: 'Period',
  periods: { last7Days: '7 days', last30Days: '30 days', allTime: 'All time' },
  distance: 'Distance',
  rides: 'Rides',
  ridingTime: 'Riding time',
  averageSpeed: 'Average speed',
  speed: '{{value}} km/h',
  start: 'Start',
  end: 'End',
  span: '{{from}} – {{to}}',
  noPositions: 'The vehicle had no GPS fix on this trip.',
  empty: {
    title: 'No trips yet',
    text: 'Unlock, ride at least 100 m and lock. The trip then shows here.',
  },
};
