export { MonthGrid as Month } from './MonthGrid'
