export default {
  errors: {
    name_letters: 'يُكتب الاسم بالحروف',
    address_of_page: 'هذا عنوان صفحة واحدة. أبقِ أوله فقط، مثل https://sanara.example.org',
    file_cut: 'هذا الملف ناقص ولا يمكن فتحه. انسخه أو امسحه ضوئيًا من جديد.',
  },
  forms: {
    savedOnDevice: 'تم الحفظ على هذا الجهاز',
    needsConnection: 'يحتاج هذا إلى اتصال. عُد إليه عند توفّر الشبكة.',
    draftRestored: 'احتُفظ بما كنت تكتبه.',
    startOver: 'البدء من جديد',
    changedMeanwhile:
      'تغيّر هذا الملف أثناء تعديلك. تجمع الاستمارة الآن تلك التغييرات وتغييراتك. راجعها ثم احفظ من جديد.',
    theirs: '%{field} في النسخة المحفوظة: %{value}',
  },
};
