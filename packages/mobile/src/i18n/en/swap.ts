// Battery swap.

export const swap = {
  title: 'Swap for a full battery',
  text: 'Your campus’s swap cabinets are run in a separate mini-program. It finds the nearest one and opens a slot for you.',
  open: 'Open the mini-program',
  install: 'Install the required app to swap batteries',
  notOffered: {
    title: 'Battery swapping is not offered here',
    text: 'Your campus has no swap service in Kickstand. Charge your battery as usual.',
  },
};
