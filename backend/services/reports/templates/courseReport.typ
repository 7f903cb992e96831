#import "style.typ": *

#show: report.with(title: data.title, kicker: data.kicker)

#let section((title, headings, rows, ..rest)) = {
  heading(title)
  if rows.len() == 0 { text(fill: colors.quiet, rest.empty) } else {
    // A short table stays on one page.
    block(breakable: "totals" not in rest, {
      if "note" in rest { block(sticky: true, quiet(rest.note)) }
      listing(
        headings,
        rows.map(row => row.map(isolate)),
        totals: if "totals" in rest { rest.totals.map(isolate) },
        // A comment may be longer than a page.
        split-rows: rows.flatten().any(value => value.len() > 600 or value.split("\n").len() > 10),
        inset: (x: 2mm, y: if rows.len() > 10 { 0.8mm } else { 1.4mm }),
        columns: rest.at("widths", default: headings.map(_ => 1)).map(width => width * 1fr),
      )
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
  let count = part.end - part.start
  let flipped = count > 16
  let column = calc.min(12mm, if flipped { 180mm } else { 96mm } / count)
  let slot(body) = block(width: column, align(center, body))
  let chip(status) = block(width: 4.8mm, height: 4.4mm, radius: 0.8mm, fill: tones.at(status).tint, align(
    center + horizon,
    text(fill: tones.at(status).ink, sheet.legend.at(status).letter),
  ))
  let chips = tones.keys().map(status => (status.first(), slot(chip(status)))).to-dict()
  let key(status) = grid(columns: 2, gutter: 1.5mm, align: horizon, chip(status), sheet.legend.at(status).label)
  // A line's sessions share one cell, in runs of five: Typst lays equal runs out only once.
  let side-by-side(items) = stack(dir: if data.language == "ar" { rtl } else { ltr }, ..items)
  let across(values, show-one) = side-by-side(
    values.slice(part.start, part.end).chunks(5).map(run => block(width: column * run.len(), breakable: false, side-by-side(run.map(show-one)))),
  )

  set page(flipped: flipped)
  heading(sheet.title)
  set text(size: 9.5pt)
  set table.cell(breakable: false)
  table(
    columns: (9mm, 1fr, column * count, 16mm),
    align: (center + horizon, start + horizon, center + horizon, center + horizon),
    inset: (x: 0mm, y: 0.55mm),
    stroke: (x: none, y: hairline),
    fill: (_, y) => if y in (1, sheet.students.len() + 2) { colors.idle },
    table.header(
      table.cell(colspan: 4, stroke: (top: none), inset: (bottom: 3mm), grid(
        columns: (..(auto,) * tones.len(), 1fr),
        column-gutter: 5mm,
        ..tones.keys().map(key), align(end, quiet(part.note)),
      )),
      strong(sheet.headings.number),
      strong(sheet.headings.name),
      across(sheet.dates, date => slot(rotate(-90deg, reflow: true, pad(x: 1mm, isolate(date))))),
      strong(sheet.headings.rate),
    ),
    ..for (number, student) in sheet.students.enumerate(start: 1) {
      (str(number), isolate(student.name), across(student.marks.codepoints(), initial => chips.at(initial)), isolate(student.rate))
    },
    none,
    strong(sheet.totals.name),
    across(sheet.totals.present, present => slot(text(size: 0.9em, strong(str(present))))),
    strong(isolate(sheet.totals.rate)),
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
#(data.roll, data.meanScores, data.scores).filter(part => part != none).map(section).join()
