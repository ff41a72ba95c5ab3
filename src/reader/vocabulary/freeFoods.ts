/** Drinks, leaves, herbs and seasonings: kept as notes, never counted. */
export const FREE_FOODS = `su, suyu, maden suyu, soda, limonlu su, limon suyu, detoks suyu, şalgam, şalgam suyu,
  çay, yeşil çay, bitki çayı, meyve çayı, ıhlamur, adaçayı, papatya, melisa, kuşburnu, rezene çayı, kiraz sapı,
  mate, rooibos, kahve, türk kahvesi, filtre kahve, nescafe, neskafe, americano, espresso, diyet kola, tatlandırıcı,
  sakız, yeşillik, yeşillikleri, ot, otları, marul, kıvırcık, göbek, aysberg, iceberg, roka, tere, maydanoz,
  maydonoz, dereotu, dere otu, nane, fesleğen, reyhan, kuzukulağı, kuzu kulağı, kekik, biberiye, söğüş, söğüş sebze,
  sebze söğüş, çiğ sebze, limon, sirke, elma sirkesi, üzüm sirkesi, balzamik, nar ekşisi, nar ekşili, hardal, salça,
  domates sosu, domates salçası, biber salçası, sos, soya sosu, sarımsak, sarmısak, turşu, baharat, tuz, karabiber,
  kara biber, pul biber, pulbiber, toz biber, kırmızı pul biber, isot, kimyon, sumak, tarçın, zencefil, zerdeçal,
  karanfil, çörekotu, çörek otu, kakao, vanilya, kabartma tozu, et suyu, tavuk suyu, kemik suyu, vitamin, takviye,
  ilaç, hap, şurup, insülin, balık yağı, omega, kolajen, psyllium, kornişon, kapari, jalapeno, köri, mısır püskülü,
  hindiba, ısırgan, acılı ezme, magnezyum, yürüyüş, egzersiz, water, sparkling water, tea, herbal tea, coffee,
  diet soda, sweetener, sugar substitute, lettuce, romaine, greens, salad greens, rocket, arugula, parsley, mint,
  dill, basil, herb, spice, cinnamon, salt, black pepper, garlic, lemon, lemon juice, lime, vinegar, mustard, salsa,
  ketchup, soy sauce, pickle, broth, gelatin, raw vegetable, ekinezya, hibiskus, hibisküs, kombucha, kombu çayı,
  matcha, oolong, yasemin, lavanta, sinameki, sarı kantaron, civanperçemi, aslan pençesi, anason, kakule, defne,
  defne yaprağı, zeytin yaprağı, avokado yaprağı, form çayı, elma çayı, ceviz suyu, bamya suyu, turşu suyu,
  kereviz sapı suyu, limon kabuğu, portakal kabuğu, karnıyarık otu, karbonat, safran, muskat, kişniş, tarhun,
  zahter, yenibahar, çemen, paprika, stevia, stevya, kola zero, light kola, şekersiz kola, granül kahve,
  hindiba kahvesi, multivitamin, probiyotik takviyesi, prebiyotik, inülin, demir, çinko, kalsiyum, selenyum, krom,
  folik asit, kreatin, bcaa, glutamin, karnitin, berberin, koenzim, melatonin, propolis, spirulina, metformin,
  glifor, glukofen, matofin, diaformin, levotiron, euthyrox, omega 3, fish oil, supplement, medication, chamomile,
  coriander, cilantro, oregano, thyme, cumin, turmeric, ginger, watercress, balsamic, beypazarı, lantus, novorapid,
  humalog, levemir, kış çayı, bebek ıspanak, baby ıspanak, çiğ ıspanak, baby spinach, dereot, çörekot, still tee,
  çörek ot, köri sos, soya sos, domates sos, limon sos, hardal sos, koruk suyu`;

/** Free by itself, but not once it is made of a counted food: "patates salatası". */
export const SALADS = `salata, çoban salata, çoban salatası, mevsim salata, mevsim salatası, yeşil salata,
  çoban, gavurdağı, soğan piyazı, salad, side salad, tossed salad, garden salad, kaşık salata, kaşık salatası,
  bostana, ezme salata, kış salatası`;

/** Table foods that are free when eaten raw, whatever the amount. */
export const SALAD_VEGETABLES = `domates, kiraz-domates, salatalik, acur, sivri-biber, carliston-biber,
  kirmizi-biber, dolmalik-biber, kirmizi-turp, siyah-turp, kuru-sogan, yesil-sogan, kereviz-sapi,
  kirmizi-lahana, rezene`;

/** A salad of one of these is cooked, and so counted. */
export const COOKED_FOR_SALAD = `kirmizi-pancar, patlican, brokoli, karnabahar, kabak, enginar-canak,
  taze-fasulye, taze-borulce, deniz-borulcesi`;

/** These are counted even among raw vegetables. */
export const NEVER_RAW = 'patlican, taze-fasulye, bamya, pirasa';

/** Foods of none of the six groups. A person decides what each counts as. */
export const UNGROUPED_FOODS = `bal, süzme bal, pekmez, reçel, marmelat, şeker, kesme şeker, helva,
  tahin helvası, tahin pekmez, çikolata, bitter, bitter çikolata, nutella, gofret, lokum, pestil, cezerye,
  cevizli sucuk, tatlı, sütlü tatlı, güllaç, sütlaç, muhallebi, puding, kazandibi, keşkül, supangle, aşure,
  baklava, kadayıf, künefe, revani, şekerpare, tulumba, dondurma, yaş pasta, kek, kurabiye, bar, protein bar,
  meyve bar, protein tozu, whey, badem sütü, soya sütü, yulaf sütü, pirinç sütü, fındık sütü,
  hindistan cevizi sütü, bitkisel süt, boza, salep, sahlep, limonata, kola, gazoz, şerbet, bira, şarap, rakı,
  honey, jam, jelly, syrup, sugar, chocolate, candy, cake, cookie, pie, brownie, ice cream, pudding, dessert,
  protein powder, protein shake, almond milk, soy milk, soya milk, oat milk, coconut milk, beer, wine,
  hurma topu, enerji topu, yulaf topu, turta, cheesecake, tiramisu, profiterol, magnolia, trileçe, zerde,
  lokma tatlısı, pişmaniye, krokan, draje, akçaağaç şurubu, agave, meyveli soda, soğuk çay, ice tea,
  enerji içeceği, sıcak çikolata, kaju sütü, soya yoğurdu, peynir altı suyu, ensure, glucerna, fortimel,
  beşamel, beşamel sos, doughnut, donut, flapjack, crumble, hurma özü, sarelle, çokokrem,
  snickers, köme, şambali, pelte, tavuk göğsü tatlısı, powerade, gatorade, malt içeceği, soya içeceği,
  ceviz sütü, kenevir sütü, badem yoğurdu, kaju peyniri, vegan peynir`;
