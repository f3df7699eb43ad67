import { useState } from 'react';

import Dialog from 'component/dialog/Dialog';
import IconTile from 'component/icon/IconTile';
import Section from 'component/layout/Section';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';

const SOURCES = [
  {
    name: 'Toggl Track',
    icon: 'power',
    tone: 'goodwill',
    summary: 'Reports › Detailed › Export',
    instructions:
      'On the Toggl Track website, open the Detailed report and choose the period. Show the Client column if it is hidden, then export as CSV.',
  },
  {
    name: 'Clockify',
    icon: 'time',
    tone: 'info',
    summary: 'Reports › Detailed › Export',
    instructions:
      'On the Clockify website, open the Detailed report, choose the period and export as CSV.',
  },
  {
    name: 'Harvest',
    icon: 'leaf',
    tone: 'warning',
    summary: 'Reports › Detailed time › Export',
    instructions:
      'On the Harvest website, run the Detailed time report for the period and export as CSV.',
  },
  {
    name: 'Kimai',
    icon: 'stopwatch',
    tone: 'success',
    summary: 'My times › Export',
    instructions: 'In Kimai, open My times, filter it to the period and export as CSV.',
  },
  {
    name: 'A spreadsheet',
    icon: 'grid',
    tone: 'primary',
    summary: 'Save as CSV UTF-8',
    instructions:
      'Each row needs a date, and a duration or a start and end time. Client, project, note, rate and class are optional, and columns can have any name. Save the sheet as CSV UTF-8.',
  },
];

/** How to get a CSV file from each tracker. */
export default function SourcesSection() {
  const [selectedSource, setSelectedSource] = useState(null);

  return (
    <Section title="Where to get the file" isMinor>
      <RowGroup>
        {SOURCES.map((source) => (
          <Row
            key={source.name}
            leading={<IconTile icon={source.icon} tone={source.tone} size={38} />}
            title={source.name}
            subtitle={source.summary}
            onPress={() => setSelectedSource(source)}
          />
        ))}
      </RowGroup>
      {selectedSource && (
        <Dialog
          title={selectedSource.name}
          message={`${selectedSource.instructions}\n\nPut the file on this phone, then choose it here.`}
          cancelLabel="Close"
          onDismiss={() => setSelectedSource(null)}
        />
      )}
    </Section>
  );
}
