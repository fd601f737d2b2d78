/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  value: string;
  minDate: string;
  maxDate?: string;
  /** A browser also reports typed dates outside the limits, and '' for an incomplete one. */
  onChange: (date: string) => void;
}
