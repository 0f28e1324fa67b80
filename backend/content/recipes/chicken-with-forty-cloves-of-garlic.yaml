title: Chicken with forty cloves of garlic
mealType: dinner
cuisine: French
prepMinutes: 70
servings: 4
ingredients:
  skinless chicken drumsticks: 1000 g
  garlic clove: 40
  celery stick: 3
  green beans: 500 g
  slice of wholemeal bread: 4
  dry white wine: 200 ml
  fresh thyme: 6 g
  bay leaf: 2
  olive oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Season the drumsticks with the salt and pepper and brown in the oil in a casserole over a medium-high heat.
  - Add the unpeeled garlic and sliced celery and stir for 2 minutes. Add the wine, thyme, bay and 100 ml water.
  - Cover tightly and bake for 50 minutes until the meat is leaving the bone.
  - Boil the beans for 5 minutes and toast the bread. Remove the bay. Squeeze the soft garlic on to the toast and eat with the chicken, beans and juices.
illustration: { layout: stew, blended: [] }
