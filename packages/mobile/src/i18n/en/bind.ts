// Binding a vehicle.

export const bind = {
  intro:
    'Both numbers are on the vehicle. To ride someone else’s, ask its owner to share it with you instead.',
  vin: 'Frame number (VIN)',
  vinHint: '17 characters, stamped on the frame.',
  vinProblems: {
    length: 'A frame number has 17 characters. This has {{length}}.',
    ambiguousLetter: 'A frame number has no I, O or Q. Try 1 or 0.',
    characters: 'A frame number has only letters and digits.',
  },
  code: 'Binding code',
  codeHint: '8 digits, printed on the control module.',
  codeProblem: 'A binding code is 8 digits.',
  nickname: 'Nickname (optional)',
};
