export default {
  errors: {
    name_letters: 'A name is written with letters',
    address_of_page: 'This is the address of one page. Keep only its start, such as https://sanara.example.org',
    file_cut: 'This file is incomplete and can’t be opened. Copy or scan it again.',
  },
  forms: {
    savedOnDevice: 'Saved on this device',
    needsConnection: 'This needs a connection. Come back to it when you have a signal.',
    draftRestored: 'What you were typing was kept.',
    startOver: 'Start over',
    changedMeanwhile:
      'This record changed while you were editing. The form now holds those changes with yours. Check it, then save again.',
    theirs: '%{field}, as saved elsewhere: %{value}',
  },
};
