title: Nasi goreng
mealType: dinner
cuisine: Indonesian
prepMinutes: 40
servings: 2
ingredients:
  brown basmati rice: 85 g
  skinless chicken breast: 160 g
  egg: 2
  Savoy cabbage: 200 g
  frozen peas: 100 g
  shallot: 3
  garlic clove: 2
  sambal oelek: 1 tsp
  reduced-salt soy sauce: 1 tbsp
  soft brown sugar: 1 tsp
  cucumber: 0.5
  rapeseed oil: 1 tbsp
steps:
  - Boil the rice for 25 minutes, rinse under cold water and drain well. Meanwhile, dice the chicken, shred the cabbage and slice the shallots, garlic and cucumber.
  - Stir-fry the chicken and shallots in two-thirds of the oil over a high heat for 4 minutes until cooked through. Add the garlic, sambal, cabbage and peas for 3 minutes.
  - Add the rice, soy sauce and sugar and toss for 3 minutes until dark and piping hot.
  - Fry the eggs in the remaining oil until crisp-edged. Set on the rice, with the cucumber alongside.
illustration: { layout: pilaf, blended: [] }
