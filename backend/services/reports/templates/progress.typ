#import "style.typ": *

#set page(flipped: true)
#show: report.with(title: data.title, kicker: data.kicker)

#let bar(percent) = block(width: 14mm, height: 1.6mm, above: 1mm, radius: 0.8mm, fill: colors.line, align(
  start,
  block(width: calc.min(percent, 100) * 1%, height: 100%, radius: 0.8mm, fill: colors.ocean),
))

#let name-cell(row) = strong(isolate(row.name)) + if row.counts != row.name [\ #quiet(row.counts)]

#let figure-cell(cell) = {
  text(weight: if cell.isTotal { "bold" } else { "regular" }, isolate(cell.value))
  if cell.bar != none { bar(cell.bar) }
}

#let columns = data.spans.map(span => span.columns).flatten()

#facts(data.scope)
#v(1mm)
#{
  set text(size: 10pt)
  set table.cell(breakable: false)
  table(
    columns: (1fr,) + (auto,) * columns.len(),
    align: (x, _) => horizon + if x == 0 { start } else { center },
    inset: (x: 2mm, y: 1.3mm),
    stroke: (_, y) => if y > 0 { (bottom: hairline) },
    fill: (_, y) => if y < 2 { colors.idle },
    ..columns.enumerate().filter(((_, column)) => "isTotal" in column).map(((x, _)) => table.vline(x: x + 1, stroke: hairline)),
    table.header(
      table.cell(rowspan: 2, strong(data.firstHeading)),
      ..data.spans.map(span => table.cell(colspan: span.columns.len())[#strong(span.title) \ #quiet(span.dates)]),
      ..columns.map(column => text(size: 0.9em, weight: "bold", column.title)),
    ),
    ..data.rows.map(row => (name-cell(row), ..row.cells.map(figure-cell))).flatten(),
  )
}

#definitions(data.definitions)
