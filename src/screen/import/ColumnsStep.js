import { useState } from 'react';

import Button from 'component/button/Button';
import Badge from 'component/card/Badge';
import Notice from 'component/card/Notice';
import OptionDialog from 'component/dialog/OptionDialog';
import Icon from 'component/icon/Icon';
import Section from 'component/layout/Section';
import StepScreen from 'component/layout/StepScreen';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import {
  assignColumn,
  getColumnField,
  getColumnsError,
  listSampleValues,
} from 'domain/import/columns';
import useColors from 'hooks/useColors';
import useDiscardConfirmation from 'hooks/useDiscardConfirmation';
import { joinDetails } from 'utils/text';

import { FIELD_OPTIONS } from './fieldOptions';

/** Lists the file's columns with sample values, and lets the user assign a field to each. */
export default function ColumnsStep({ file, initialColumns, onSubmit, onBack }) {
  const colors = useColors();
  const confirmDiscard = useDiscardConfirmation();
  const [columns, setColumns] = useState(initialColumns);
  const [editedColumn, setEditedColumn] = useState(null);
  const columnsError = getColumnsError(file.table, columns);
  const fileColumns = file.table.headers
    .map((header, index) => ({
      header,
      index,
      title: header || `Column ${index + 1}`,
      samples: joinDetails(...listSampleValues(file.table, index)),
      field: getColumnField(columns, index),
    }))
    .filter(({ header, samples }) => header || samples);

  async function leaveStep() {
    if (columns === initialColumns || (await confirmDiscard())) onBack();
  }

  function renderColumn(column) {
    const { label } = FIELD_OPTIONS.find(({ value }) => value === column.field);
    return (
      <Row
        key={column.index}
        aria-label={`${column.title}: ${label}`}
        title={column.title}
        subtitle={column.samples || 'Empty'}
        maxLines={2}
        trailing={
          <Badge
            label={label}
            tone={column.field ? 'primary' : 'neutral'}
            isOutlined={!column.field}
          />
        }
        accessory={<Icon name="chevron-forward" size={18} color={colors.secondary} />}
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  const footer = (
    <Button label="Continue" isDisabled={Boolean(columnsError)} onPress={() => onSubmit(columns)} />
  );

  return (
    <StepScreen title="Columns" file={file} footer={footer} onBack={leaveStep}>
      <Notice tone="warning" message={columnsError} />
      <Section title="Tap a column to say what it holds" isMinor>
        <RowGroup>{fileColumns.map(renderColumn)}</RowGroup>
      </Section>
      {editedColumn && (
        <OptionDialog
          title={editedColumn.title}
          options={FIELD_OPTIONS}
          selectedValue={editedColumn.field}
          onSelect={(field) => setColumns(assignColumn(columns, editedColumn.index, field))}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </StepScreen>
  );
}
