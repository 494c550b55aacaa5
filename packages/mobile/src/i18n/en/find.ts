// Finding the vehicle.

export const find = {
  away: '{{distance}} away',
  seen: 'Position from {{age}}',
  you: 'You',
  alertSpot: 'Where the alert was raised',
  honk: 'Honk',
  locating: 'Finding where you are…',
  planning: 'Planning your walk…',
  walk: '{{duration}} walk · {{length}}',
  close: 'You’re almost there. Honk to pick it out.',
  noRoute: 'No walking route right now. The line shows the direction.',
  denied: {
    title: 'Location is off for Kickstand',
    text: 'Allow it to see how far away the vehicle is, and the way there.',
  },
  noFix: {
    title: 'Your phone can’t tell where it is',
    text: 'Check that location is switched on, or step outside.',
  },
  noPosition: {
    title: 'The vehicle hasn’t reported a position',
    text: 'It will once it’s under open sky. If it’s near, honk to find it.',
  },
};
