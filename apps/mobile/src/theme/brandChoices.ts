import { defaultBrandColor } from '@business-day/shared'

/** Deep enough that the header shows each one much as it is picked. */
export const brandChoices = {
  Wine: defaultBrandColor,
  Red: '#961B1E',
  Rust: '#82360F',
  Cocoa: '#573A28',
  Ochre: '#644A05',
  Olive: '#46511A',
  Forest: '#17552F',
  Teal: '#0B5552',
  Petrol: '#17495C',
  Blue: '#14489A',
  Navy: '#1B2A52',
  Violet: '#4F329B',
  Plum: '#66246F',
  Pink: '#921457',
  Charcoal: '#2B2D33',
}
