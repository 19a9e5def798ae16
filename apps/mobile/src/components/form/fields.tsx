import { currencyDigits, parseMoney, plainAmount } from '@business-day/shared'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Chips, type Option } from '../Chips'
import { Input, Labelled, type InputProps, type LabelledProps } from '../Input'
import { Select } from '../Select'
import { Toggle } from '../Toggle'

// Each field finds its form through the `FormScreen` or `FormProvider` around it.

type TextFieldProps = InputProps & { name: string }

export function useField<Value>(name: string) {
  const { field, fieldState } = useController({ name })
  const onChange: (value: Value) => void = field.onChange
  return {
    value: field.value as Value | undefined,
    onChange,
    error: fieldState.error?.message,
    focus: field.ref,
  }
}

export function TextField({ name, ...rest }: TextFieldProps) {
  const { value, onChange, error, focus } = useField<string>(name)
  return <Input ref={focus} {...rest} value={value ?? ''} onChangeText={onChange} error={error} />
}

interface ParsedProps<Value> extends TextFieldProps {
  /** Gives nothing for text it can't read. */
  parse: (typed: string) => Value | undefined
  format: (value: Value) => string
  unreadable: string
}

/** Shows what was typed and gives the form what it means: null when empty, NaN when unreadable. */
export function ParsedField<Value>({
  name,
  parse,
  format,
  unreadable,
  ...rest
}: ParsedProps<Value>) {
  const { value, onChange, error, focus } = useField<Value | number | null>(name)
  const [typed, setTyped] = useState('')
  const meaningOf = (text: string) => (text.trim() ? (parse(text) ?? NaN) : null)
  const isAsTyped = Object.is(meaningOf(typed), value ?? null)
  return (
    <Input
      ref={focus}
      {...rest}
      value={isAsTyped ? typed : value == null ? '' : format(value as Value)}
      onChangeText={(text) => {
        setTyped(text)
        onChange(meaningOf(text))
      }}
      error={error && Number.isNaN(value) ? unreadable : error}
    />
  )
}

const parseWhole = (typed: string) => (/^\d+$/.test(typed.trim()) ? Number(typed) : undefined)

export function NumberField(props: TextFieldProps) {
  return (
    <ParsedField
      inputMode="numeric"
      {...props}
      parse={parseWhole}
      format={String}
      unreadable="Enter a whole number."
    />
  )
}

/** Holds minor units. */
export function MoneyField({ currency, label, ...rest }: TextFieldProps & { currency: string }) {
  const example = plainAmount(12 * 10 ** currencyDigits(currency), currency)
  return (
    <ParsedField
      inputMode="decimal"
      {...rest}
      label={`${label} (${currency})`}
      parse={(typed) => parseMoney(typed, currency)}
      format={(minor) => plainAmount(minor, currency)}
      unreadable={`Enter an amount such as ${example}.`}
    />
  )
}

interface ChoiceProps extends LabelledProps {
  name: string
  options: Option[]
  onChosen?: (value: string) => void
}

function useChoice(name: string, onChosen?: (value: string) => void) {
  const { value, onChange, error } = useField<string>(name)
  const choose = (chosen: string) => {
    onChange(chosen)
    onChosen?.(chosen)
  }
  return { value, error, onChange: choose }
}

export function SelectField({ name, onChosen, ...rest }: ChoiceProps) {
  return <Select {...rest} {...useChoice(name, onChosen)} />
}

export function ChipsField({ name, onChosen, options, ...labels }: ChoiceProps) {
  const { error, ...choice } = useChoice(name, onChosen)
  return (
    <Labelled {...labels} error={error}>
      <Chips label={labels.label} options={options} {...choice} />
    </Labelled>
  )
}

export function ToggleField({ name, ...labels }: LabelledProps & { name: string }) {
  const { value = false, onChange } = useField<boolean>(name)
  return <Toggle {...labels} value={value} onChange={onChange} />
}
