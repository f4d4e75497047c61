import { Caption, Row, Segments, type Choice, type IconName } from '@/components/ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  /** For choices that are bare numbers. */
  unit?: string;
  /** It sits under the segments, so that they stay put when its length changes. */
  explanation?: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({ icon, unit, explanation, ...segments }: ChoiceRowProps<Value>) {
  return (
    <Row icon={icon} label={segments.label} trailing={unit ? <Caption>{unit}</Caption> : null}>
      <Segments {...segments} />
      {explanation ? <Caption paddingHorizontal="1">{explanation}</Caption> : null}
    </Row>
  );
}
