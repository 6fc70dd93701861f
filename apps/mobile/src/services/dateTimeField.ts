export interface DateTimeFieldProps {
  label: string;
  value: Date;
  onChange(value: Date): void;
}
