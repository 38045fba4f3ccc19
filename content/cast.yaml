- id: narrator
  name: Erzählerin
  voice: narrator
  picture: noto:studio-microphone
- id: fips
  name: Fips
  voice: narrator
  picture: own:fips
- id: mila
  name: Mila
  voice: girl
  picture: noto:girl-medium-light-skin-tone
- id: jonas
  name: Jonas
  voice: boy
  picture: noto:boy-light-skin-tone
- id: amira
  name: Amira
  voice: teenGirl
  picture: noto:girl-medium-skin-tone
- id: david
  name: David
  voice: teenBoy
  picture: noto:boy-dark-skin-tone
- id: frau-sommer
  name: Frau Sommer
  voice: woman
  picture: noto:woman-teacher-medium-skin-tone
- id: herr-keller
  name: Herr Keller
  voice: man
  picture: noto:man-teacher-light-skin-tone
- id: frau-berger
  name: Frau Berger
  voice: woman
  picture: noto:woman-medium-light-skin-tone
- id: herr-winkler
  name: Herr Winkler
  voice: man
  picture: noto:man-light-skin-tone
- id: oma-helga
  name: Oma Helga
  voice: elderlyWoman
  picture: noto:old-woman-light-skin-tone
- id: opa-karl
  name: Opa Karl
  voice: elderlyMan
  picture: noto:old-man-light-skin-tone
