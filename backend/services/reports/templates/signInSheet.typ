// A course's roll to sign at one session, followed by blank lines for those who turn up unenrolled.
#import "style.typ": *
#show: report.with(title: data.title, kicker: data.kicker)

// Rows are tall enough for a thumbprint.
#let sheet(rows) = listing(
  data.headings,
  rows,
  columns: (11mm, 3fr, 2fr, 20mm, 50mm),
  stroke: 0.5pt + colors.quiet,
)
#let room = block(height: 10mm)

#facts(data.facts, columns: 9)
#v(3mm)

#if data.students.len() > 0 {
  sheet(data.students.enumerate(start: 1).map(((number, cells)) => (str(number), ..cells.map(isolate), room)))
}

= #data.walkIns
#sheet(range(8).map(_ => (none, none, none, none, room)))

#block(above: 10mm, width: 100%, align(end)[#data.teacherSignature #box(width: 50mm, repeat[.])])
