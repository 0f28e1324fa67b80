import { countUserRecords, listReferencedRecipeIds } from '../../src'
import { buildUserRecords } from '../support/backupBuilders'
import { buildGlucoseReading, buildHba1cReading, buildPlanEntry, NOW } from '../support/builders'

describe('countUserRecords', () => {
  it('counts glucose and HbA1c readings separately', () => {
    const readings = [buildGlucoseReading(), buildGlucoseReading(), buildHba1cReading()]

    expect(countUserRecords(buildUserRecords({ readings }))).toMatchObject({ glucose: 2, hba1c: 1 })
  })
})

describe('listReferencedRecipeIds', () => {
  it('lists a recipe that is both planned and a favourite once', () => {
    const records = buildUserRecords({
      planEntries: [buildPlanEntry({ recipeId: 'soup' })],
      favourites: [{ recipeId: 'soup', createdAt: NOW }],
    })

    expect(listReferencedRecipeIds(records)).toEqual(['soup'])
  })

  it('lists no id for a free-text meal or an unlinked reading', () => {
    const records = buildUserRecords({
      planEntries: [buildPlanEntry({ freeText: 'Dinner out' })],
      readings: [buildGlucoseReading(), buildHba1cReading()],
    })

    expect(listReferencedRecipeIds(records)).toEqual([])
  })
})
