# Pronunciations for the words that the synthetic voice gets wrong, in X-SAMPA.
#
# An entry matches a whole word or phrase, so each inflected form needs its own. A lowercase entry
# also matches at the start of a sentence. Keep the entries in alphabetical order.
#
# Marks       " primary stress, % secondary stress, . between syllables, a space between words
# Vowels      a a: E E: e e: I i i: O o o: U u u: Y y y: 9 2 2: @ 6 a_I a_U O_Y
#             a~: E~: o~: 9~: (nasal), l= m= n= (syllabic)
# Glides      6_^ (the r of "vier"), i_^ o_^ u_^
# Consonants  ? b d g k p t m n N l R j h f v s z S Z C x p_f t_s t_S d_Z

Alphabet: '?al.fa."be:t'
Basel: '"ba:.zl='
Berlin: 'bE6_^."li:n'
Bonbon: 'bON."bON'
Daniel: '"da:.ni_^e:l'
David: '"da:.vIt'
Davids: '"da:.vIt_s'
Deutschland: '"dO_Yt_S.%lant'
Durchsage: '"dU6_^C.%za:.g@'
Felix: '"fe:.lIks'
fünfzehn: '"fYnf.t_se:n'
Helga: '"hEl.ga'
Helgas: '"hEl.gas'
igitt: '?i."gIt'
Jonas: '"jo:.nas'
Karim: 'ka."Ri:m'
Katrin: '"ka.tRi:n'
Keita: '"ka_I.ta'
Keks: '"ke:ks'
Lena: '"le:.na'
Lenas: '"le:.nas'
Lineal: 'li.ne."a:l'
malt: '"ma:lt'
Mansur: 'man."zu:6_^'
Martin: '"ma6_^.ti:n'
Mila: '"mi:.la'
Milas: '"mi:.las'
Mimi: '"mi:.mi'
Miriam: '"mI.Ri_^am'
öffnet: '"?9f.n@t'
oje: '?o."je:'
Omar: '"?o:.ma6_^'
Pizza: '"pI.t_sa'
rechnest: '"REC.n@st'
Schere: '"Se:.R@'
ß: '?Es."t_sEt'
Stefan: '"StE.fan'
Verb: '"vE6_^p'
verstehst: 'fE6_^."Ste:st'
Wien: '"vi:n'
Y: '"?Yp.si.lOn'
