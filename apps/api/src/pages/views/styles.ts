import { legibleOn } from '@business-day/shared'
import { groundOf } from '../../links/brands'

const LIGHT_PAGE = '#FBF7F1'
const DARK_CARD = '#231F21'

/** The pages' one style sheet. The brand colour is shaded until text on it, or in it, keeps 4.5:1. */
export const stylesFor = (brandColor: string) => `
:root {
  color-scheme: light dark;
  --ground: ${groundOf(brandColor)}; --accent: ${legibleOn(LIGHT_PAGE, brandColor, 5)};
  --page: ${LIGHT_PAGE}; --card: #FFF; --line: #E9E2DA; --edge: #948C90; --text: #2F2A2C; --quiet: #6A6368;
  --good: #17663A; --good-fill: #DFF3E4; --warning: #6F4A00; --warning-fill: #FCEFCB; --bad: #A3231B; --bad-fill: #FCE3E1;
}
@media (prefers-color-scheme: dark) { :root {
  --accent: ${legibleOn(DARK_CARD, brandColor, 6)};
  --page: #171415; --card: ${DARK_CARD}; --line: #393335; --edge: #7D7579; --text: #F4EFEA; --quiet: #B5ADB1;
  --good: #8FDCAA; --good-fill: #173623; --warning: #F2CE7E; --warning-fill: #3B2E0E; --bad: #FFB0A8; --bad-fill: #451C19;
} }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: var(--ground); color: #FFF; border-radius: 0 0 20px 20px; }
header > div, main { max-width: 34rem; margin: auto; padding: 16px; }
header > div { display: flex; align-items: center; gap: 12px; font-size: 1.2rem; font-weight: 700; }
header img { flex: none; width: 44px; height: 44px; border-radius: 12px; object-fit: contain; background: #FFF; }
main, form, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1, h2, p { margin: 0; }
h1 { font-size: 1.4rem; line-height: 1.25; }
h2 { font-size: 1.05rem; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.card { padding: 16px; background: var(--card); border: 1px solid var(--line); border-radius: 16px; }
.quiet { color: var(--quiet); font-size: .9rem; }
.typed { white-space: pre-line; }
.amount { font-size: 2.2rem; font-weight: 700; line-height: 1.1; }
.note { padding: 10px 12px; border-radius: 12px; font-weight: 600; }
.good { color: var(--good); background: var(--good-fill); }
.warning { color: var(--warning); background: var(--warning-fill); }
.bad { color: var(--bad); background: var(--bad-fill); }
.code { justify-self: center; width: 240px; max-width: 100%; height: auto; border-radius: 12px; }
.picture { width: 100%; aspect-ratio: 16 / 9; object-fit: cover; border-radius: 12px; }
.centred { text-align: center; }
label { display: grid; gap: 4px; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 12px; font: inherit; font-weight: 400; color: inherit; background: var(--card); border: 1px solid var(--edge); border-radius: 12px; }
button, .button { display: grid; place-items: center; min-height: 48px; padding: 8px 18px; font: inherit; font-weight: 600; text-align: center; text-decoration: none; color: #FFF; background: var(--ground); border: 1px solid var(--ground); border-radius: 24px; cursor: pointer; }
button:active, a:active { opacity: .7; }
.second { color: var(--accent); background: none; border-color: var(--accent); }
.plain { color: var(--accent); background: none; border: 0; }
.danger { color: var(--bad); background: var(--bad-fill); border-color: var(--bad-fill); }
summary { padding: 12px 0; font-weight: 600; color: var(--accent); cursor: pointer; }
nav { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 8px; }
.day { gap: 0; margin: 0; padding-block: 0; list-style: none; }
.day li + li { border-top: 1px solid var(--line); }
.session { display: flex; align-items: center; gap: 12px; padding: 12px 0; color: inherit; text-decoration: none; }
.session time { flex: none; align-self: start; font-weight: 700; font-variant-numeric: tabular-nums; }
.session div { flex: 1; }
.session .go { flex: none; font-weight: 700; color: var(--accent); }
.prose { display: block; overflow-x: auto; }
.prose > * + * { margin-top: 12px; }
.prose h1 { font-size: 1.15rem; }
.prose pre { white-space: pre-wrap; }
`
