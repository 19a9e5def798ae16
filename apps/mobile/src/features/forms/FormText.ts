export { FormHtml as FormText } from './FormHtml'
