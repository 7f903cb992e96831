// Each student's undertaking, starting on a page of its own. Pages are handed out apart, so none is numbered.
#import "style.typ": *

#let filled(parts, values) = for part in parts {
  if "field" in part { strong(isolate(values.at(part.field))) } else { part.words }
}

#let undertaking(student) = {
  letterhead
  block(above: 10mm, below: 8mm, width: 100%, align(center, text(
    size: 26pt,
    weight: "bold",
    fill: colors.navy,
    data.title,
  )))
  block(below: 9mm, width: 100%, inset: 4mm, radius: 2mm, fill: colors.idle, facts(
    data.labels.pairs().map(((field, label)) => (label: label, value: student.at(field))),
  ))
  {
    set text(size: 13pt)
    set par(leading: 0.55em)
    for parts in data.lines {
      if parts == ((words: ""),) { v(3mm) } else { par(filled(parts, data.course + student)) }
    }
  }
  block(above: 12mm, breakable: false, grid(
    columns: (1fr, 1fr),
    column-gutter: 10mm,
    ..data.boxes.map(quiet).map(rect.with(width: 100%, height: 34mm, inset: 3mm, stroke: 0.5pt + colors.quiet)),
  ))
}

#set document(title: data.title)
#set page(paper: "a4", margin: 20mm)
#show: in-language.with(data.language)
#set text(size: 11pt, fill: colors.text)

#data.students.map(undertaking).join(pagebreak())
