/** Markup in the text stays text, and nothing is fetched from elsewhere, so there are no pictures. */
export async function renderMarkdown(markdown: string): Promise<string> {
  const { default: MarkdownIt } = await import('markdown-it')
  const renderer = new MarkdownIt({ html: false, breaks: true }).disable(['image', 'table'])
  renderer.validateLink = (url) => /^(https?|mailto|tel):/i.test(url)
  return renderer.render(markdown)
}
