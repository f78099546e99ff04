/** Returns the name to greet an operator by. Imported names are often written "Nair, Priya". */
export function getFirstName({ full_name: fullName }) {
  const [beforeComma, afterComma = ''] = fullName.split(',');
  return (afterComma.trim() || beforeComma.trim()).split(/\s+/)[0];
}
