export default {
  errors: {
    lock_minutes_range: 'Choisissez entre 1 et 480 minutes',
    pin_length: 'Un code PIN compte 6 chiffres',
    wrong_pin: 'Ce n’est pas votre code PIN',
    unlock_too_soon: 'Trop de mots de passe erronés. Attendez une minute, puis réessayez.',
    opens_no_work: 'Ce mot de passe n’ouvre pas les saisies antérieures',
  },
  lock: {
    title: 'Sanara est verrouillé',
    unlock: 'Déverrouiller',
    pin: 'Code PIN',
    usePassword: 'Utiliser mon mot de passe',
    usePin: 'Utiliser mon code PIN',
    pinRemoved: 'Le code PIN a été supprimé après cinq erreurs. Saisissez votre mot de passe.',
    forgot: 'Un oubli, ou un autre compte ?',
    forgotHint:
      'Les saisies non envoyées restent sur cet appareil jusqu’au retour de leur auteur. Avec du réseau, un mot de passe nouveau ou temporaire fonctionne aussi ici.',
    toSignIn: 'Aller à la connexion',
    convert: {
      title: 'Protégez cet appareil',
      intro:
        'Sanara chiffre désormais ce qu’il conserve ici et se verrouille en votre absence. Saisissez votre mot de passe pour activer cette protection.',
      submit: 'Protéger cet appareil',
    },
    offer: {
      title: 'Choisissez un code PIN',
      intro: 'Pour aller plus vite, 6 chiffres remplaceront votre mot de passe, sur cet appareil seulement.',
    },
    notNow: 'Plus tard',
    newPin: 'Nouveau code PIN',
    pinHint: '6 chiffres difficiles à deviner',
    savePin: 'Enregistrer le code',
    pinSaved: 'Code PIN enregistré',
    settings: {
      title: 'Verrouillage et code PIN',
      intro:
        'Le registre et vos saisies sont chiffrés sur cet appareil. Sanara se verrouille en votre absence et se déverrouille sans réseau.',
      onlineOnly:
        'Cette session ne conserve pas le registre ici : elle n’a donc pas de code PIN. Il faut votre mot de passe et du réseau pour déverrouiller.',
      notYet: 'Cet appareil n’est pas encore protégé. Sanara demandera votre mot de passe dès qu’il aura du réseau.',
      lockNow: 'Verrouiller maintenant',
      choosePin: 'Choisir un code PIN',
      changePin: 'Changer de code PIN',
      removePin: 'Supprimer le code PIN',
      pinGone: 'Code PIN supprimé',
      after: 'Verrouiller après',
      afterHint: 'Durée d’absence, sur les appareils de tous les utilisateurs',
      minutes: { one: '%{count} minute', other: '%{count} minutes' },
      saved: 'Délai de verrouillage enregistré',
    },
    earlier: {
      title: 'Des saisies antérieures sont verrouillées',
      message:
        'Cet appareil garde des saisies qui ne s’ouvrent qu’avec le dernier mot de passe que vous y avez utilisé.',
      open: 'Les ouvrir',
      password: 'Ancien mot de passe',
      opened: 'Les saisies antérieures sont ouvertes et seront envoyées',
    },
  },
};
