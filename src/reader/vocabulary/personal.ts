/** Words that show a line to be about a person, and not about food. */
export const PERSONAL_WORDS = `ad soyad, adı soyadı, soyad, soyadı, isim, hasta, hastanın, danışan, danışanın, sayın, sn,
  hanım, bey, tc, t c, tckn, kimlik, protokol, dosya no, tanı, tanısı, teşhis, doğum tarihi, bki, vki, tel, telefon, gsm, faks,
  adres, e posta, eposta, dyt, diyetisyen, diyetisyeni, dr, uzm, prof, doktor, hekim, imza, hastanesi, polikliniği,
  kliniği, merkezi, diyabet, diabetes, dm, hipertansiyon, obezite, hipotiroidi, patient, pt, mrn, dob, diagnosis, dx,
  phone, email, address, mr, mrs, ms, rd, rdn, dietitian, hospital, clinic`;

/** These are personal only as the label of a field: "Boy: 162". */
export const PERSONAL_LABELS =
  'ad, adı, yaş, yaşı, boy, kilo, ağırlık, oda, cinsiyet, dosya, name, age, weight, height, id';
