import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FONTS, themedStyles } from '../../theme';
import { Button } from './Button';
import { Field } from './Field';
import type { ChoiceProps, Option } from './option';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { ValuePill } from './ValuePill';

type Props<Value> = ChoiceProps<Value> & { error?: string };

// The picker gets positions, because it cannot hold a null.
const itemsOf = <Value,>(options: Option<Value>[]) =>
  options.map(({ label }, index) => (
    <Picker.Item key={label} label={label} value={index} fontFamily={FONTS.regular} />
  ));

const indexOf = <Value,>({ options, value }: ChoiceProps<Value>) =>
  Math.max(
    0,
    options.findIndex(option => option.value === value),
  );

/** iOS draws the picker as a tall wheel, so it goes in a sheet. */
function WheelSelect<Value>(props: Props<Value>) {
  const { label, options, onChange } = props;
  const index = indexOf(props);
  const [open, setOpen] = useState(false);
  const [turnedTo, setTurnedTo] = useState(index);
  const confirmed = useRef(false);

  function show() {
    confirmed.current = false;
    setTurnedTo(index);
    setOpen(true);
  }

  function confirm() {
    confirmed.current = turnedTo !== index;
    setOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${options[index].label}`} onPress={show}>
        <ValuePill text={options[index].label} icon={options[index].icon} invalid={!!props.error} />
      </Touchable>
      <Sheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        // The change may open a dialog, which iOS drops while this sheet is still leaving.
        onDismiss={() => confirmed.current && onChange(options[turnedTo].value)}
        footer={<Button label="Done" onPress={confirm} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={turnedTo}
          onValueChange={(_, next) => setTurnedTo(next)}
          itemStyle={useStyles().wheelItem}
        >
          {itemsOf(options)}
        </Picker>
      </Sheet>
    </>
  );
}

/** Elsewhere the picker opens a list of its own, so it lies unseen over our pill. */
function ListSelect<Value>(props: Props<Value>) {
  const { label, options, onChange } = props;
  const index = indexOf(props);
  return (
    <View>
      <ValuePill text={options[index].label} icon={options[index].icon} invalid={!!props.error} />
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={index}
        onValueChange={(_, next) => next !== index && onChange(options[next].value)}
        style={[StyleSheet.absoluteFill, useStyles().unseen]}
      >
        {itemsOf(options)}
      </Picker>
    </View>
  );
}

export const SelectField = <Value,>(props: Props<Value>) => (
  <Field label={props.label} error={props.error}>
    {Platform.OS === 'ios' ? <WheelSelect {...props} /> : <ListSelect {...props} />}
  </Field>
);

const useStyles = themedStyles(palette => ({
  wheelItem: { color: palette.text, fontFamily: FONTS.regular, fontSize: 18 },
  unseen: { opacity: 0, width: '100%', height: '100%' },
}));
