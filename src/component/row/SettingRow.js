import IconTile from 'component/icon/IconTile';

import Row from './Row';

/** A compact Row for a setting or an action. The danger tone also colors the title. */
export default function SettingRow({ icon, tone, ...rowProps }) {
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} size={32} />}
      titleTone={tone === 'danger' ? tone : undefined}
      {...rowProps}
    />
  );
}
