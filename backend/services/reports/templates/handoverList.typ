// What was handed to each student of a course, for them to sign.
#import "style.typ": *

// Pages get parted, so each names the course, and is signed by the giver.
#show: report.with(
  title: data.title,
  kicker: data.kicker,
  header: grid(columns: (1fr, auto), column-gutter: 8mm, strong(isolate(data.title)), quiet(data.kicker)),
  closing: block(width: 100%, align(end)[#data.giverSignature #box(width: 60mm, repeat[.])]),
)

#facts(data.facts)
#v(3mm)

#listing(
  data.headings,
  // Rows are tall enough for a thumbprint.
  data.rows.enumerate(start: 1).map(((number, cells)) => (str(number), ..cells.map(isolate), block(height: 10mm))),
  columns: (11mm, 2fr, 1.1fr, 1.3fr, auto, auto, 38mm),
  stroke: 0.5pt + colors.quiet,
)
