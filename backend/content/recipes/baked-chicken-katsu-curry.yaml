title: Baked chicken katsu curry
mealType: dinner
cuisine: Japanese
prepMinutes: 45
servings: 2
ingredients:
  skinless chicken breast: 260 g
  wholemeal breadcrumbs: 45 g
  egg: 1
  onion: 1
  carrot: 2
  garlic clove: 2
  curry powder: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  rapeseed oil: 1 tbsp
  short-grain brown rice: 60 g
  white cabbage: 150 g
steps:
  - Heat the oven to 220 °C (200 °C fan). Boil the rice for 30 minutes and drain.
  - Meanwhile, flatten the chicken to 1.5 cm. Rub half the oil through the breadcrumbs. Dip the chicken in the beaten egg, then the crumbs, and bake on a rack for 18 minutes until crisp and cooked through.
  - Chop the onion, carrots and garlic and soften in the remaining oil over a medium heat for 6 minutes. Add the curry powder, soy sauce and 300 ml water, simmer for 12 minutes and blend.
  - Slice the chicken and serve with the sauce, rice and very finely shredded cabbage.
illustration: { layout: plate, blended: [] }
