title: Braised pork with Puy lentils
mealType: dinner
cuisine: French
prepMinutes: 60
servings: 4
ingredients:
  lean pork loin steaks: 500 g
  dried green lentils: 250 g
  carrot: 3
  onion: 1
  celery stick: 2
  lean back bacon: 50 g
  reduced-salt chicken stock: 300 ml
  bay leaf: 2
  garlic clove: 2
  Dijon mustard: 1 tbsp
  fresh parsley: 15 g
  olive oil: 1 tbsp
steps:
  - Brown the pork in the oil in a casserole over a high heat for 2 minutes a side and set aside.
  - Dice the bacon, carrots, onion and celery and cook over a medium heat for 7 minutes. Add the crushed garlic, bay, rinsed lentils (Puy if you can), stock and 500 ml water.
  - Cover and simmer for 20 minutes. Tuck in the pork and cook gently for 15 minutes more until the lentils are tender and the meat is cooked through.
  - Remove the bay, stir the mustard and chopped parsley into the lentils and slice the pork over them.
illustration: { layout: stew, blended: [] }
