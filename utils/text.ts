/** Equal for texts that read the same, whatever their case, width, spacing or invisible marks. */
export function comparable(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim()
    .toUpperCase()
    .toLowerCase();
}
