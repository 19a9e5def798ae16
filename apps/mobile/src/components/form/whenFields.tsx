import { formatDay, readClock } from '@business-day/shared'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { z } from 'zod'
import { Month } from '../calendar/Month'
import { PickerButton, type LabelledProps } from '../Input'
import { Sheet } from '../Sheet'
import { ParsedField, useField } from './fields'

interface DateProps extends LabelledProps {
  name: string
  /** A day of the month to show while nothing is picked. */
  opensAt: string
  minDate?: string
  onChosen?: (date: string) => void
}

/** Holds `2027-01-06`. */
export function DateField({ name, opensAt, minDate, onChosen, ...labels }: DateProps) {
  const { value, onChange, error } = useField<string>(name)
  const [open, setOpen] = useState(false)
  return (
    <>
      <PickerButton
        {...labels}
        error={error}
        icon="calendar-outline"
        value={value && `${formatDay(value)} ${value.slice(0, 4)}`}
        onPress={() => {
          Keyboard.dismiss()
          setOpen(true)
        }}
      />
      {open && (
        <Sheet title={labels.label} onClose={() => setOpen(false)}>
          <Month
            value={value}
            opensAt={opensAt}
            minDate={minDate}
            onChange={(date) => {
              onChange(date)
              onChosen?.(date)
              setOpen(false)
            }}
          />
        </Sheet>
      )}
    </>
  )
}

const unreadableTime = 'Enter a time such as 18:00 or 6.30 pm.'

/** The rule for a `TimeField`'s value. */
export const timeValue = z.string(unreadableTime)

/** Holds `18:00`, and says under the field how it read what was typed. */
export function TimeField({ name, label }: { name: string; label: string }) {
  const { value } = useField<string | number | null>(name)
  return (
    <ParsedField
      name={name}
      label={label}
      hint={
        typeof value === 'string' ? `${value} on the 24-hour clock` : 'Such as 18:00 or 6.30 pm'
      }
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      parse={readClock}
      format={String}
      unreadable={unreadableTime}
    />
  )
}
