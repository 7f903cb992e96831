// A course's roll to sign at one session, followed by blank lines for those who turn up unenrolled.
#import "style.typ": *

// Pages get parted, so each names the course and the date, and is signed by the teacher.
#let date = data.facts.first()
#show: report.with(
  title: data.title,
  kicker: data.kicker,
  header: grid(
    columns: (1fr, auto),
    column-gutter: 8mm,
    strong(isolate(data.title)), [#quiet(date.label) #date.value],
  ),
  closing: block(width: 100%, align(end)[#data.teacherSignature #box(width: 50mm, repeat[.])]),
)

#let sheet = listing.with(stroke: 0.5pt + colors.quiet)
// Rows are tall enough for a thumbprint.
#let room = block(height: 10mm)

#facts(data.facts, columns: 9)
#v(3mm)

#if data.students.len() > 0 {
  sheet(
    data.headings,
    data.students.enumerate(start: 1).map(((number, cells)) => (str(number), ..cells.map(isolate), room)),
    columns: (11mm, 2fr, 1fr, 20mm, 45mm),
  )
}

#block(above: 0pt, height: 0.1pt)[#metadata(none) <roll-end>]

// Blank lines fill the rest of the page, or start a new one if fewer than four would fit.
#context {
  let (margin, headings, line) = (32mm, 31mm, 13.2mm)
  let fitting = calc.floor((page.height - locate(<roll-end>).position().y - margin - headings) / line)
  heading(data.walkIns)
  block(breakable: false, sheet(
    (..data.headings.slice(0, 2), data.birthYear, ..data.headings.slice(2)),
    range(if fitting < 4 { 8 } else { fitting }).map(_ => (none, none, none, none, none, room)),
    columns: (11mm, 1fr, 20mm, 34mm, 20mm, 45mm),
  ))
}
