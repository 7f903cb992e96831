#import "style.typ": *

#show: report.with(title: data.title, kicker: data.kicker)

#let section((title, headings, rows, ..rest)) = {
  heading(title)
  if rows.len() == 0 { text(fill: colors.quiet, rest.empty) } else {
    // A short table stays on one page.
    block(breakable: "totals" not in rest, {
      listing(
        headings,
        rows.map(row => row.map(isolate)),
        totals: if "totals" in rest { rest.totals.map(isolate) },
        columns: rest.at("widths", default: headings.map(_ => 1)).map(width => width * 1fr),
      )
      if "note" in rest { quiet(rest.note) }
    })
  }
}

#let tones = (
  present: (ink: colors.success, tint: none),
  absent: (ink: colors.danger, tint: colors.danger-tint),
  excused: (ink: colors.warning, tint: colors.warning-tint),
  notRecorded: (ink: colors.quiet, tint: none),
)

#let attendance(sheet, part) = {
  let letter(status) = text(fill: tones.at(status).ink, sheet.legend.at(status).letter)
  let cells = tones.pairs().map(((status, tone)) => (status, table.cell(fill: tone.tint, letter(status)))).to-dict()
  let key(status) = grid(
    columns: (5mm, auto),
    rows: 5mm,
    column-gutter: 1.5mm,
    align: center + horizon,
    grid.cell(fill: tones.at(status).tint, stroke: hairline, letter(status)), sheet.legend.at(status).label,
  )
  let within(values) = values.slice(part.start, part.end)
  let count = part.end - part.start
  let column = if count > 22 or count in (15, 16) { 6mm } else { 7mm }

  set page(flipped: count > 16)
  heading(sheet.title)
  set text(size: 9.5pt)
  set table.cell(breakable: false)
  table(
    columns: (9mm, 1fr, ..(column,) * count, 16mm),
    align: (x, _) => horizon + if x == 1 { start } else { center },
    inset: (x, _) => (x: if x == 1 { 2mm } else { 0mm }, y: 0.85mm),
    stroke: hairline,
    fill: (_, y) => if y in (1, sheet.students.len() + 2) { colors.idle },
    table.header(
      table.cell(colspan: count + 3, stroke: (x: none, top: none), inset: (bottom: 3mm), grid(
        columns: (..(auto,) * tones.len(), 1fr),
        column-gutter: 5mm,
        ..tones.keys().map(key), align(end, quiet(part.note)),
      )),
      strong(sheet.headings.number),
      strong(sheet.headings.name),
      ..within(sheet.dates).map(date => rotate(-90deg, reflow: true, pad(x: 1mm, isolate(date)))),
      strong(sheet.headings.rate),
    ),
    ..for (index, student) in sheet.students.enumerate(start: 1) {
      (str(index), isolate(student.name), ..within(student.marks).map(status => cells.at(status)), isolate(student.rate))
    },
    none,
    ..(sheet.totals.name, ..within(sheet.totals.present), sheet.totals.rate).map(value => strong(isolate(value))),
  )
}

#facts(data.facts)
#v(3mm)
#tiles(data.tiles)
#data.summary.map(section).join()

#if data.grid != none {
  for part in data.grid.parts {
    pagebreak(weak: true)
    attendance(data.grid, part)
  }
}
#data.lists.map(section).join()
