export default {
  errors: { cancelled: 'أُلغيت العملية' },
  sync: {
    online: 'متصل',
    offline: 'غير متصل',
    unsent: 'لم يُرسل',
    signOut: {
      title: 'تسجيل الخروج؟',
      unsent: 'يبقى العمل غير المرسل على هذا الجهاز إلى حين تسجيل دخولك من جديد.',
      confirm: 'تسجيل الخروج',
    },
  },
};
