import { useState } from 'react';
import { LinkTile, type Option, OptionSheet } from '../../components/ui';
import { formatRange } from '../../domain/text/format';
import { dateOptions } from '../forms/dateOptions';
import { RangeFields } from '../forms/RangeFields';
import type { PeriodChoice, SelectionState } from './useSelection';

const SINCE_LETTER: Option<PeriodChoice> = { value: 'sinceLetter', label: 'Since the last letter' };

export function DateChoice({
  dates,
  selection: { range },
  hasSentLetter,
  setDates,
}: SelectionState) {
  const [isChoosing, setChoosing] = useState(false);
  const areOtherDates = typeof dates === 'object';
  const options = [
    ...(hasSentLetter ? [SINCE_LETTER] : []),
    ...dateOptions(areOtherDates ? dates : range),
  ];
  // Once the last letter is deleted, its choice stands for all dates.
  const chosen = options.find(({ value }) => value === dates) ?? options[0];

  return (
    <>
      <LinkTile
        icon="calendar"
        title={chosen.label}
        text={formatRange(range)}
        onPress={() => setChoosing(true)}
      />
      {areOtherDates && <RangeFields range={range} onChange={setDates} />}
      {isChoosing && (
        <OptionSheet
          title="Which dates?"
          options={options}
          value={chosen.value}
          onChoose={setDates}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
