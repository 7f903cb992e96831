// The key that opens the backups, with how to keep and use it.
#import "style.typ": *

#let typed(size, lines) = text(font: "DejaVu Sans Mono", size: size, dir: ltr, lang: "en", lines.join("\n"))

#show: report.with(title: data.title, kicker: data.kicker)
#set text(size: 12pt)

#data.intro

#block(above: 7mm, width: 100%, inset: 8mm, radius: 2mm, stroke: 1.2pt + colors.navy, align(center, box({
  set par(leading: 0.7em)
  align(left, typed(20pt, data.lines))
})))

#for section in data.sections {
  heading(section.title)
  par(section.text)
  if section.command != none {
    block(width: 100%, inset: 3mm, radius: 1mm, fill: colors.idle, align(left, typed(10pt, (section.command,))))
  }
}
