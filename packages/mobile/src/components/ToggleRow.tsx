// A row with a switch at its end.

import { Row, type RowProps } from './Row';
import { Toggle, type ToggleProps } from './Toggle';

type ToggleRowProps = Pick<RowProps, 'title' | 'detail' | 'icon'> &
  Omit<ToggleProps, 'label'>;

export function ToggleRow({ title, detail, icon, ...toggle }: ToggleRowProps) {
  return (
    <Row
      title={title}
      detail={detail}
      icon={icon}
      trailing={<Toggle label={title} {...toggle} />}
    />
  );
}
