export default {
  help: {
    search: 'ماذا تريد أن تفعل؟',
    forRole: 'حسب دورك: %{role}',
    open: 'فتح: %{screen}',
    noMatchesHint: 'جرّب كلمة واحدة، مثل «اللغة» أو «تقرير».',
    group: { edit: 'العمل على السجل', read: 'البحث والتقارير', administer: 'إدارة صنّارة' },
    topic: {
      register: {
        title: 'إضافة متدرب إلى السجل',
        steps: [
          'في قسم [tabs.students] اضغط [students.add] (زر + على الهاتف).',
          'يكفي الاسم والجنس وسنة الميلاد والقرية والتخصص.',
          'إن كان هناك من ينتظر فاضغط [students.saveAndAdd]، فتبقى القرية والتخصص كما اخترتهما.',
          'إذا ظهر التنبيه [duplicates.warning] فراجع ذلك الملف قبل الحفظ.',
          'إن كان لشخص واحد ملفان فافتح أحدهما واضغط [duplicates.flag].',
        ],
      },
      propose: {
        title: 'استخدام قرية أو تعاونية غير موجودة في القائمة',
        steps: [
          'في الاستمارة افتح [field.village] أو [field.cooperative]، ثم اضغط [proposals.add.regions] أو [proposals.add.cooperatives].',
          'اكتب اسمها. إن ظهرت بكتابة أخرى فاخترها.',
          'وإلا فحدّد مكانها واضغط [actions.save]. يمكنك استخدامها فورًا ولو دون اتصال.',
        ],
      },
      import: {
        title: 'استيراد قائمة من إكسل',
        steps: [
          'في قسم [tabs.students] اضغط [actions.import] ثم [imports.choose].',
          'راجع المعاينة. لا يُحفظ شيء قبل تأكيدك.',
          'في [imports.toFix] افتح السطر لتصحيحه، وفي [imports.leftOut] افتح السطر لإعادته.',
          'يمكن التراجع عن استيراد خاطئ من [imports.past.title].',
        ],
      },
      updateMany: {
        title: 'تحديث عدة سجلات دفعة واحدة',
        steps: [
          'نزّل القائمة من قسم [tabs.students] وعدّلها في إكسل، دون تغيير عمود [imports.field.recordId].',
          'استورد ذلك الملف. تظهر في [imports.students.existing] كل قيمة قديمة بجانب الجديدة.',
          'اختر [imports.choice.fill] أو [imports.choice.update]، ثم اضغط [imports.updateOnly].',
        ],
      },
      course: {
        title: 'إنشاء دورة وتسجيل المتدربين فيها',
        steps: [
          'أضف أولًا من سيقدّمها في قسم [tabs.teachers].',
          'في قسم [tabs.courses] اضغط [courses.add].',
          'افتح الدورة واضغط [courses.enroll.action] ثم حدّد الأسماء.',
        ],
      },
      elsewhere: {
        title: 'تسجيل شخص من مكان آخر في دورة',
        steps: [
          'إن كان حسابك مقصورًا على أماكن محددة فلن يظهر في قوائمك من هم خارجها.',
          'في صفحة الدورة اضغط [courses.enroll.action] ثم [access.lookup.title]، ويلزم لذلك اتصال.',
          'اكتب رقمه الوطني أو رقم هاتفه كاملًا، واضغط [actions.search] ثم [access.lookup.enroll].',
        ],
      },
      attendance: {
        title: 'تسجيل الحضور والغياب',
        steps: [
          'افتح الدورة واضغط [attendance.take]. اضغط التاريخ لتسجيل يوم سابق.',
          'يبدأ كل متدرب بحالة [mark.absent]، وزر [attendance.allPresent] يملأ الكشف دفعة واحدة.',
          'زر [attendance.walkIn.action] يضيف من ليس في القائمة.',
          'اضغط [actions.save]. لا تدخل حالة [mark.excused] في نسبة الحضور.',
        ],
      },
      offline: {
        title: 'العمل دون شبكة',
        steps: [
          'قبل الخروج افتح [tabs.settings] ثم [settings.sync]، وانتظر ظهور [sync.field.ready].',
          'يمكنك دون اتصال إضافة المتدربين والمدربين والدورات، والتسجيل فيها، وتسجيل الحضور والدرجات وعدد الجمهور، وتقييم المدربين.',
          'ما يحمل علامة [sync.unsent] محفوظ على الجهاز، ويُرسل تلقائيًا حين تفتح صنّارة مع وجود اتصال.',
          'إذا كانت الشبكة ضعيفة فاترك صنّارة مفتوحة. تعرض شاشة [sync.title] ما بقي والمدة التقريبية، ولا يضيع شيء عند الانقطاع.',
          'رفع الملفات وتنزيلها يحتاجان إلى اتصال.',
          'وكذلك الأرشفة والشهادات والاستيراد وأعمال الإدارة.',
        ],
      },
      review: {
        title: 'معالجة تغيير لم يُقبل',
        steps: [
          'تعني رسالة [errors.updated_elsewhere] أن غيرك عدّل البيانات نفسها قبلك.',
          'تجد تغييرك مع السبب في صفحة [review.title].',
          'قارن بين النسختين، ثم اضغط [review.applyMine] أو [review.keepTheirs].',
          'في كشف الحضور، اضغط في كل سطر القيمة التي تريد إبقاءها، ثم [review.chooseRows].',
          'إن سبقك غيرك إلى إضافة الشخص، فاضغط [review.sameRecord] ليلحق به التسجيل والحضور.',
        ],
      },
      documents: {
        title: 'رفع التعهّد أو الشهادة',
        steps: [
          'في صفحة الدورة، تجد في [paper.title] تعهدات جاهزة للتوقيع.',
          'افتح ملف المتدرب، واضغط [documents.attach] تحت [field.documents]، ثم التقط صورة أو اختر ملفًا لا يتجاوز 10 ميغابايت.',
          'في صفحة الدورة، يعطيك [downloads.documents] ملفًا مضغوطًا واحدًا مع قائمة بالوثائق الناقصة.',
          'في تطبيق أندرويد، اختر بعد كل تنزيل [fileUse.open] أو [fileUse.save] أو [fileUse.share].',
        ],
      },
      closing: {
        title: 'اختتام الدورة: التقييم والشهادات والأرشفة',
        steps: [
          'افتح الدورة واضغط [courses.evaluation.action] لتعطي كل مدرب درجة من 1 إلى 5.',
          'بعد تاريخ النهاية افتح [results.title] واضغط [certificates.issue].',
          'إن سُجِّل الحضور في أيام قليلة وكانت خانة [field.plannedSessions] فارغة، تُسأل أولًا عن عدد الحصص التي عُقدت.',
          'اضغط [courses.archive.action] في الأخير، فلا تصدر بعدها أي شهادة، ولا يعيد فتح الدورة إلا مسؤول.',
        ],
      },
      find: {
        title: 'البحث عن المتدربين وتصدير قائمة',
        steps: [
          'في قسم [tabs.students] اكتب جزءًا من الاسم أو الرقم الوطني.',
          'يمكنك تصفية القائمة بالمكان أو التخصص أو الدورة أو الجنس.',
          'يعطيك [actions.exportSpreadsheet] متدربي القائمة وحدهم في ملف إكسل.',
        ],
      },
      dashboard: {
        title: 'قراءة لوحة المتابعة',
        steps: [
          'اختر مكانًا، من الولاية إلى القرية، أو تعاونية أو تخصصًا أو جنسًا.',
          'اضغط أحد الأشرطة لعرض متدربيه. ويعيدك [actions.clearFilters] إلى البرنامج كله.',
          '[field.attendanceRate] هي الحضور مقسومًا على مجموع الحضور والغياب، ولا يدخل فيها الغياب بعذر.',
        ],
      },
      report: {
        title: 'إعداد تقرير',
        steps: [
          'من [tabs.dashboard] افتح [dashboard.report]، واختر ربع سنة أو سنة أو تاريخين.',
          'اضغط أي رقم لعرض من حُسبوا فيه.',
          'اضغط [reports.pdf] أو [reports.spreadsheet]. وتجد الأرقام التي سبق إرسالها في [reports.kept].',
          'لتقرير دورة واحدة، افتحها واضغط [downloads.report].',
        ],
      },
      progress: {
        title: 'طباعة جدول جهة مموّلة',
        steps: [
          'افتح [dashboard.report] واضغط اسم المشروع في الأعلى.',
          'اختر ربع السنة. يعرض كل مؤشر رقم الفترة، وتراكمي السنة، و[projects.span.sinceStart]، مقارنةً بمستهدفاته.',
          'اضغط [reports.pdf] أو [reports.spreadsheet]. ولا تجمع أرقام الأرباع، فمن حضر في ربعين يُحسب مرة واحدة في السنة.',
        ],
      },
      proof: {
        title: 'إثبات رقم عند التدقيق',
        steps: [
          'اضغط الرقم، فتظهر أسماء المحسوبين فيه مع دوراتهم وأيام حضورهم والوثائق المتوفرة.',
          'اضغط [proof.downloadEvidence] لتنزيل القائمة مع تقرير كل دورة وكشوفها الموقّعة.',
          'يعرض كل تقرير في [reports.kept] [proof.differences]. اضغط أي مجموع لمعرفة السجلات التي اختلفت وسبب ذلك.',
        ],
      },
      account: {
        title: 'تغيير اللغة أو كلمة المرور',
        steps: [
          'من [tabs.settings] افتح [field.language] أو [password.change].',
          'إن تعذّر عليك الدخول فاضغط [recovery.title] أو اطلب من المسؤول كلمة مرور مؤقتة.',
          'على حاسوب غيرك، حدّد [signIn.shared] عند تسجيل الدخول.',
        ],
      },
      lists: {
        title: 'تجهيز الأماكن والتخصصات',
        steps: [
          'من [tabs.settings] افتح [settings.regions]. أضف ولاية، ثم افتحها لإضافة مقاطعاتها وبلدياتها وقراها.',
          'يضيفها [settings.importPlaces] كلها من جدول بيانات.',
          'تجد بجانبها [field.specialties] و[field.subjects] و[settings.cooperatives]. العنصر المستخدَم تمكن إعادة تسميته ولا يمكن حذفه.',
        ],
      },
      proposals: {
        title: 'تأكيد القرى والتعاونيات أو دمجها',
        steps: [
          'عند وجود اقتراحات يظهر في [tabs.settings] زر [proposals.open].',
          'إن كانت جديدة فاضغط [proposals.confirm]، بعد [actions.rename] إن كان في اسمها خطأ.',
          'وإن كانت موجودة في القائمة فاضغط [proposals.merge] واختر التي تبقى. تنتقل إليها سجلاتها، وكذلك ما لم يُرسل بعد من الهواتف.',
          'يمكن دمج أي قرية أو تعاونية من سطرها في [settings.regions] أو [settings.cooperatives].',
        ],
      },
      projects: {
        title: 'إنشاء مشروع وتحديد مستهدفاته',
        steps: [
          'من [tabs.settings] افتح [projects.title] واضغط [projects.add].',
          'اضغط [projects.courses.title] وحدّد الدورات السابقة. أما الدورة الجديدة فيُختار مشروعها في استمارتها.',
          'اضغط [projects.addUsual]، أو [projects.addIndicator] لاختيار الرقم والتصفية.',
          'اضغط قلم المؤشر لتحديد مستهدف كل سنة والمستهدف النهائي.',
        ],
      },
      users: {
        title: 'إضافة مستخدم أو استبدال كلمة مروره',
        steps: [
          'في صفحة [users.title] اضغط [users.add]، واختر الدور، وبلّغه كلمة المرور المؤقتة.',
          'إن نسي أحد كلمة مروره فافتح حسابه واضغط [users.setTemporary].',
          'إذا غادر أحد العمل فاضغط [users.deactivate]، وتبقى البيانات التي أدخلها.',
        ],
      },
      access: {
        title: 'تحديد ما يراه المستخدم',
        steps: [
          'في صفحة [users.title] افتح الحساب، وتحت [field.regionIds] اضغط [access.somePlaces] وحدّد كل مكان.',
          'لحساب وزارة أو جهة مانحة اختر دور [role.viewer] وفعّل [field.figuresOnly].',
          'عند المزامنة التالية يُمحى من جهازه ما لم يعد مسموحًا له برؤيته.',
        ],
      },
      lostPhone: {
        title: 'تسجيل خروج هاتف مفقود',
        steps: [
          'في صفحة [devices.title] اضغط الزر الأحمر بجانب ذلك الهاتف، ثم [devices.revoke].',
          'يفقد حق الوصول فورًا، ويمسح نسخته من السجل عند اتصاله التالي.',
        ],
      },
      duplicates: {
        title: 'دمج ملفين لشخص واحد',
        steps: [
          'من [tabs.settings] افتح [settings.duplicates] ثم إحدى الحالات.',
          'اختر ما تريد إبقاءه حيث يختلف الملفان، ثم اضغط [duplicates.merge]. لا يمكن التراجع عن ذلك.',
          'إن كان الأمر تشابه أسماء فاضغط [duplicates.dismiss]. وللتراجع عن ذلك افتح الحالة من [duplicates.setAside].',
          'إن لم تكن الحالة في القائمة فافتح أحد الملفين واضغط [duplicates.mergeWith].',
        ],
      },
      backups: {
        title: 'أخذ نسخة احتياطية من السجل',
        steps: [
          'في صفحة [settings.backups] اضغط [recoveryKey.off.action] مرة واحدة. اطبع المفتاح واحفظه في مكان آمن، فلا تُفتح نسخة على خادم آخر إلا به.',
          'تبيّن الصفحة نفسها هل أُخذت نسخة الليلة الماضية.',
          'اضغط [backups.download] بانتظام، واحفظ الملف في مبنى آخر بعيدًا عن المفتاح.',
        ],
      },
    },
  },
};
