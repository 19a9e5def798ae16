import RenderHtml from '@native-html/render'
import { memo } from 'react'
import { Card } from '@/components/Card'
import { column, spacing, typography, useColors } from '@/theme'

const { body, strong, heading } = typography
const face = ({ fontFamily, fontSize, lineHeight }: typeof body) => ({
  fontFamily,
  fontSize,
  lineHeight,
})

// The renderer ignores any family that isn't named here.
const systemFonts = [body, strong].flatMap(({ fontFamily = '' }) => fontFamily.split(', '))

/** A form's text, from the HTML that the server made of it. Each render parses it again. */
export const FormHtml = memo(function FormHtml({ html }: { html: string }) {
  const colors = useColors()
  // Bold is a font of its own, and a weight on top of it would make Android fall back to another.
  const bold = { fontFamily: strong.fontFamily, fontWeight: 'normal' } as const
  const block = { marginTop: 0, marginBottom: spacing.sm }
  const title = { ...face(heading), ...bold, ...block }
  return (
    <Card>
      <RenderHtml
        source={{ html }}
        contentWidth={column.maxWidth}
        systemFonts={systemFonts}
        baseStyle={{ ...face(body), color: colors.text }}
        tagsStyles={{
          ...{ h1: title, h2: title, h3: title, h4: title, h5: title, h6: title },
          ...{ p: block, ul: block, ol: block },
          strong: bold,
          a: { color: colors.accent, textDecorationColor: colors.accent },
        }}
      />
    </Card>
  )
})
