/** Joins the cells of a table row as "first: second; third". */
export function joinTableCells(cells: string[]): string {
  const filledCells = cells.filter((cell) => cell !== '')
  return filledCells
    .map((cell, index) => {
      const isLast = index === filledCells.length - 1
      if (isLast || /[:;?!]$/.test(cell)) return cell
      return cell + (index === 0 ? ':' : ';')
    })
    .join(' ')
}
