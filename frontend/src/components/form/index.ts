export { ChipsField, DateField, SelectField, ToggleField } from './ChoiceFields';
export { DateInput } from './DateInput';
export { Field, useBinding, type Bound } from './Field';
export { FormSheet, SubmitButton } from './FormSheet';
export { OptionSheet, Select } from './Select';
export { AmountField, NumberField, TextField } from './TextFields';
export { useMemberOptions } from './useMemberOptions';
export { submitOnEnter } from './submitOnEnter';
export { FooterActions } from './FooterActions';
