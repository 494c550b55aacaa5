// How the page of switches is described. `page.html` draws whatever it is told.

export interface Button {
  label: string;
  /** Absent for a button that is no choice among others. */
  chosen?: boolean;
  /** Is given what was typed in its row. */
  press: (typed: string) => unknown;
}

export interface Row {
  label: string;
  text?: string;
  /** Gives the row a text field. */
  placeholder?: string;
  buttons?: Button[];
}

export interface Panel {
  title: string;
  rows: Row[];
}

export function choice<Value>(
  label: string,
  current: Value,
  options: Record<string, Value>,
  choose: (value: Value) => unknown
): Row {
  const buttons = Object.entries(options).map(([name, value]) => ({
    label: name,
    chosen: value === current,
    press: () => choose(value),
  }));
  return { label, buttons };
}

export function actions(
  label: string,
  presses: Record<string, Button['press']>
): Row {
  const buttons = Object.entries(presses).map(([name, press]) => ({
    label: name,
    press,
  }));
  return { label, buttons };
}

export const OFF_OR_ON = { Off: false, On: true };
