// Fails on a picture that would fail in every other PDF.
#image(read("/files/logo", encoding: none), width: 40mm, height: 40mm, fit: "contain")
