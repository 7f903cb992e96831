// Headings as programmes write them. Case, accents, word order and the FILLERS below make no difference.
// Where two columns could be the same field, the heading that comes first here wins.

const list = (text) => text.split(/\s*,\s*/);

export const PLACE_HEADINGS = {
  state: list('State, Wilaya, Région, ADM1, Admin1, Gouvernorat, Governorate, الولاية, الجهة, المحافظة, Province'),
  department:
    list(`Department, Département, Dépt, Moughataa, Mouqataa, Moughata, Daïra, Cercle, Préfecture, ADM2, Admin2,
    المقاطعة, الدائرة, المعتمدية, الإقليم, District, Province`),
  municipality: list('Municipality, Commune, Commune rurale, Municipalité, Baladiya, ADM3, Admin3, البلدية, الجماعة'),
  village:
    list(`Village, Localité, Locality, Quartier village hameau, Village de résidence, ADM4, Admin4, القرية, التجمع,
    التجمع السكني, البلدة, Lieu de résidence, Résidence, مكان الإقامة, Hameau, Quartier, Site`),
};

export const STUDENT_HEADINGS = {
  fullName:
    list(`Full name, Nom complet, Nom et prénom, Name and surname, First and last name, الاسم الكامل, الاسم بالكامل,
    الاسم واللقب, اللقب والاسم, الاسم واسم العائلة, الاسم والنسب, الاسم الثلاثي, الاسم الرباعي, الاسم اللقب`),
  // Whole, given or family, by which other columns stand beside it.
  name: list('Name, Nom, الاسم, الأسماء'),
  givenName: list('Given name, First name, Forename, Prénom, الاسم الأول, الاسم الشخصي'),
  fatherName: list('Middle name, Second name, اسم الأب, اسم الوالد, الاسم الأوسط, الاسم الثاني'),
  grandfatherName: list('Grandfather name, Third name, اسم الجد, الجد, الاسم الثالث'),
  familyName: list(
    'Family name, Last name, Surname, Nom de famille, Patronyme, اللقب, اسم العائلة, الاسم العائلي, النسب, العائلة, الاسم الأخير, الاسم الرابع',
  ),
  gender: list('Gender, Sex, Sexe, Genre, H F, M F, الجنس, النوع, Civilité'),
  birthDate: list(`Birth date, Date de naissance, Date naiss, Né le, Née le, Lieu et date de naissance, DOB, DDN, Born,
    Date and place of birth, Naissance, تاريخ الميلاد, تاريخ الازدياد, تاريخ الولادة, تاريخ ومكان الميلاد,
    تاريخ ومحل الميلاد, مكان وتاريخ الميلاد, تاريخ ومكان الازدياد, تاريخ مكان الميلاد, الميلاد`),
  birthYear: list(
    'Birth year, Année de naissance, Année naiss, An de naissance, YOB, سنة الميلاد, سنة الازدياد, سنة الولادة, المواليد',
  ),
  age: list('Age, Date de naissance ou âge, Birth date or age, العمر, السن'),
  nationalId: list(`National ID, NNI, NIN, CNI, CIN, NINA, Numéro national, Numéro national d'identification,
    Numéro d'identification nationale, Identifiant national, Carte d'identité, Carte nationale d'identité,
    Pièce d'identité, Numéro d'identité, ID card, الرقم الوطني, رقم التعريف, رقم التعريف الوطني, الرقم الوطني للتعريف,
    رقم بطاقة التعريف, رقم البطاقة الوطنية, رقم الهوية, الرقم القومي`),
  phone:
    list(`Phone, Téléphone, Tél, Mobile, Mobile phone, Portable, Téléphone portable, GSM, Phone 1, Téléphone 1, Tél 1,
    الهاتف, الجوال, النقال, الهاتف النقال, Contact, Contact téléphonique, WhatsApp, Whatsapp, واتساب`),
  ...PLACE_HEADINGS,
  cooperative: list('Cooperative, Coop, GIE, Groupement, التعاونية, Association, الجمعية'),
  specialty:
    list(`Main specialty, Spécialité principale, التخصص الرئيسي, Specialty, Speciality, Spécialité, Spécialité 1,
    التخصص, الاختصاص, Filière, Domaine de formation, Training field, مجال التدريب`),
  extraSpecialty: list(`Additional specialty, Extra specialty, Second specialty, Spécialité secondaire, Spécialité 2,
    Spécialité supplémentaire, Spécialité additionnelle, Autre spécialité, التخصص الإضافي, التخصص الثانوي`),
};

// The course's days, or the person's if another column gives those.
const DAYS = 'Days, Jours, الأيام';

/** Words that make no difference to the headings below. */
export const COUNT_WORDS = /\b(nombre|nbre?|nb|total)\b|عدد/gi;

export const PARTICIPATION_HEADINGS = {
  courseTitle:
    list(`Course title, Intitulé de la formation, Titre de la formation, Thème de la formation, Training title,
    عنوان الدورة, موضوع الدورة, عنوان التكوين, موضوع التكوين, موضوع التدريب, Intitulé, Course, Training, Formation,
    Formation suivie, Cours, الدورة, الدورة التدريبية, الدورة التكوينية, التكوين, التدريب, Thème, Topic, Module, الموضوع,
    Title, Titre, Atelier`),
  startDate: list(`Start date, Date de début, Début, Début de la formation, Date de début de la formation, Course start,
    Date de démarrage, Start, Du, From, تاريخ البداية, تاريخ البدء, تاريخ الانطلاق, بداية الدورة, البداية, من,
    Date de la formation, Course date, Training date, تاريخ الدورة, Date, التاريخ`),
  endDate:
    list(`End date, Date de fin, Fin, Fin de la formation, Date de fin de la formation, Course end, Date de clôture,
    End, Au, To, تاريخ النهاية, تاريخ الانتهاء, تاريخ الاختتام, نهاية الدورة, النهاية, إلى`),
  sessions: list(`Sessions, Séances, Séances tenues, Sessions held, الحصص, الجلسات, Jours de formation,
    Training days, Course days, أيام الدورة, Durée, Durée en jours, Duration, المدة, ${DAYS}`),
  daysPresent: list(`Days present, Days attended, Sessions attended, Jours de présence, Jours présent, Séances suivies,
    أيام الحضور, Présences, Présent, Attended, Attendance, الحضور, ${DAYS}`),
  coursePlace: list(`Course place, Lieu de la formation, Site de la formation, Village de la formation, Training place,
    Training location, Venue, مكان الدورة, مكان التكوين, مكان التدريب, مكان الانعقاد, Lieu, Place, Location, المكان`),
  courseKind: list(`Course kind, Course type, Training type, Type de formation, Nature de la formation, Type d'activité,
    نوع الدورة, نوع التكوين, نوع النشاط, Kind, Type`),
  project: list('Project, Projet, المشروع, Bailleur, Donor, Funder, Financement, الممول, الجهة الممولة'),
  scoreBefore: list(`Score before, Pre-test, Note pré-test, Pre-test score, Note avant, Test initial, Note initiale,
    Test d'entrée, Test avant, الاختبار القبلي, التقييم القبلي, الدرجة قبل, Before, Avant, قبل`),
  scoreAfter: list(`Score after, Post-test, Note post-test, Post-test score, Note après, Test final, Note finale,
    Test de sortie, Test après, الاختبار البعدي, التقييم البعدي, الدرجة بعد, After, Après, بعد`),
};

/** A column of names when no other is, and a filler in any longer heading. */
export const PERSON_WORDS = list(
  'Participant, Bénéficiaire, Beneficiary, Apprenant, Student, Trainee, Stagiaire, Respondent, Répondant, Enquêté, المتدرب, المستفيد, المشارك',
);

export const NAME_WORDS = list('Name, Nom, Libellé, الاسم');

export const FILLERS = list(
  `de, du, des, d, la, le, l, et, ou, of, the, and, or, s, و, أو, n, no, num, numéro, number, رقم,
  quel, quelle, est, votre, what, is, your, ما, هو, هي, local`,
);

/** Headings that say only that their column holds some number. */
export const ID_WORDS = list(
  'ID, Identifiant, Identité, Identity, Identification, Carte, Pièce, المعرف, البطاقة, الهوية',
);

/** A heading with one of these is about someone else than the row's person. */
export const OTHER_PERSON_WORDS =
  list(`Père, Mère, Parent, Tuteur, Conjoint, Mari, Époux, Épouse, Chef, Formateur, Enquêteur,
  Father, Mother, Guardian, Spouse, Husband, Wife, Trainer, Enumerator, الأب, الأم, الولي, الزوج, المدرب`);

export const BIRTH_WORDS = list('Naissance, Né, Birth, Born, الميلاد, الازدياد, الولادة');

export const LANGUAGE_WORDS = {
  Ar: list('ar, arabe, arabic, العربية, بالعربية'),
  Fr: list('fr, français, french, latin, ascii, الفرنسية, بالفرنسية'),
  En: list('en, in, anglais, english, الإنجليزية, بالإنجليزية'),
};
