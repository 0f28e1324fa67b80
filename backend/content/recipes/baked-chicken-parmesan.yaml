title: Baked chicken Parmesan
mealType: dinner
cuisine: American
prepMinutes: 40
servings: 2
ingredients:
  skinless chicken breast: 260 g
  passata: 200 g
  wholemeal breadcrumbs: 45 g
  reduced-fat mozzarella: 40 g
  Parmesan: 12 g
  egg: 1
  broccoli: 360 g
  garlic clove: 2
  dried oregano: 1 tsp
  olive oil: 2 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Flatten the chicken to 1.5 cm, dip in the beaten egg and coat in the breadcrumbs mixed with the grated Parmesan.
  - Lay on a lined tray with the broccoli florets, drizzle both with the oil and bake for 15 minutes.
  - Meanwhile, simmer the passata with the crushed garlic and oregano for 8 minutes.
  - Spoon the sauce along the chicken, top with the torn mozzarella and bake for 6 minutes more until melted and the meat is cooked through.
illustration: { layout: gratin, blended: [passata] }
