/** Words that show a line to be about a person, and not about food. */
export const PERSONAL_WORDS = `ad soyad, adı soyadı, soyad, soyadı, isim, hasta, hastanın, danışan, danışanın, sayın, sn,
  hanım, bey, tc, t c, tckn, kimlik, protokol, dosya no, tanı, tanısı, teşhis, doğum tarihi, bki, vki, tel, telefon, gsm, faks,
  adres, e posta, eposta, dyt, diyetisyen, diyetisyeni, dr, uzm, prof, doktor, hekim, imza, hastanesi, polikliniği,
  kliniği, merkezi, diyabet, diabetes, dm, hipertansiyon, obezite, hipotiroidi, patient, pt, mrn, dob, diagnosis, dx,
  phone, email, address, mr, mrs, ms, rd, rdn, dietitian, hospital, clinic, hazırlayan, hazırlanmıştır, onaylayan, sevgiler,
  saygılar, saygılarımla, regards, sincerely, teyze, amca, cad, caddesi, mah, mahallesi, sokak, diyabetik diyet, diyabetli,
  diyabeti, diyabetiniz, prediyabet, gestasyonel, hastalığı, hastalığınız, hastası, insülin direnci, hba1c, a1c, pcos, pkos,
  polikistik, haşimato, hashimoto, çölyak, kby, kbh, yetmezliği, yetmezlik, diyaliz, kanser, kemoterapi, hiperlipidemi,
  yağlanması, gut, reflü, gastrit, anemi, gebelik, t1dm, t2dm, gdm, ckd, diabetic diet, prediabetes, hypertension, obesity, celiac,
  coeliac, disease, cancer`;

/** Those of them that name nobody in a sentence of advice. */
export const ROLES =
  'hasta, hastanın, danışan, danışanın, diyetisyen, diyetisyeni, doktor, hekim, patient, dietitian';

/** After "diyabet" or "diyabetik diyet", these make it a kind of product, and no diagnosis. */
export const PRODUCT_WORDS =
  'ürün, gıda, reçel, çikolata, tatlı, bisküvi, helva, ekmek, ekmeğ, product, food';

/** Common first names that are no everyday word. */
export const FIRST_NAMES = `ahmet, mehmet, mustafa, ali, hüseyin, hasan, ibrahim, ismail, osman, yusuf, murat, ömer, halil,
  süleyman, abdullah, mahmut, recep, salih, fatih, kadir, emre, hakan, adem, kemal, yaşar, bekir, musa, metin, serkan, orhan,
  burak, furkan, gökhan, uğur, yakup, muhammed, muhammet, enes, yunus, cemal, cengiz, erol, erkan, ercan, selim, sinan, volkan,
  mert, kerem, necati, nuri, şaban, veli, zeki, ayhan, aydın, ilhan, bülent, levent, fatma, ayşe, emine, hatice, zeynep, elif,
  meryem, şerife, zehra, hanife, merve, havva, zeliha, esra, fadime, özlem, hacer, yasemin, melek, rabia, hülya, cemile,
  sevim, gülsüm, leyla, dilek, büşra, aysel, songül, kübra, halime, esma, ayten, hayriye, kadriye, tuğba, sevgi, rukiye,
  gülay, gülten, nurten, nuray, aynur, filiz, sibel, ebru, derya, serpil, semra, nermin, necla, selin, ece, gamze, seda,
  burcu, gizem, irem, betül, şeyma, canan, neslihan, john, james, robert, michael, william, david, richard, thomas, peter,
  paul, george, daniel, mary, patricia, jennifer, linda, elizabeth, barbara, susan, sarah, karen, margaret, jane, emma`;

/** These are personal only as the label of a field: "Boy: 162". */
export const PERSONAL_LABELS =
  'ad, adı, yaş, yaşı, boy, kilo, ağırlık, oda, cinsiyet, dosya, name, age, weight, height, id';
