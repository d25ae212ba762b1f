/** Lower case and no accents, so that "otuzilci" finds "Otužilci". */
export function toSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
