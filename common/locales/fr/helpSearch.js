export default {
  helpSearch: {
    filler:
      'a ai au aux avec ce comment dans de des du en est et faire fait fais faut il je la le les ma me mes mon ne on ou par pas peut peux pour pourquoi puis que quel quelle qui se son sur un une veux voudrais y',
    also: {
      register: 'ajouter nouveau nouvel saisir apprenant élève étudiant bénéficiaire stagiaire',
      propose: 'manquant introuvable inconnu hameau campement',
      proposals: 'proposition valider orthographe',
      import: 'charger tableur fichier csv kobo',
      course: 'ajouter nouvelle formation cours',
      attendance: 'noter marquer présence absence absent pointer',
      offline: 'hors ligne internet connexion synchroniser',
      review: 'conflit refusé rejeté erreur',
      photograph: 'appareil caméra série attente',
      attachments: 'pièce justificatif émargement preuve',
      documents: 'téléverser scanner photo document',
      closing: 'imprimer délivrer certificat attestation diplôme terminer archiver évaluer',
      find: 'trouver rechercher télécharger excel',
      dashboard: 'statistiques graphiques totaux',
      report: 'bailleur trimestre chiffres pdf',
      account: 'oublié oubli connecter arabe français anglais',
      lists: 'ajouter village région coopérative matière',
      users: 'créer compte collègue agent',
      lostPhone: 'volé tablette appareil portable',
      duplicates: 'doublon double fois',
      backups: 'sauvegarde restaurer copie',
    },
  },
};
