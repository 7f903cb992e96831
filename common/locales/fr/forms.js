export default {
  errors: {
    name_letters: 'Un nom s’écrit avec des lettres',
    address_of_page: 'C’est l’adresse d’une page. N’en gardez que le début, comme https://sanara.example.org',
    file_cut: 'Ce fichier est incomplet et ne peut pas s’ouvrir. Copiez-le ou numérisez-le de nouveau.',
  },
  forms: {
    savedOnDevice: 'Enregistré sur cet appareil',
    needsConnection: 'Il faut une connexion pour cela. Revenez-y quand vous aurez du réseau.',
    draftRestored: 'Votre saisie en cours a été conservée.',
    startOver: 'Recommencer',
    changedMeanwhile:
      'Cette fiche a changé pendant votre saisie. Le formulaire réunit ces changements et les vôtres. Vérifiez-le, puis enregistrez à nouveau.',
    theirs: '%{field}, valeur enregistrée ailleurs : %{value}',
  },
};
