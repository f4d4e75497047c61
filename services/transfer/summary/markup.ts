function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** All text enters the page through here, so none can become markup. */
export function element(tag: string, text: string | number, attributes = ''): string {
  return `<${tag} ${attributes}>${escapeHtml(String(text))}</${tag}>`;
}
