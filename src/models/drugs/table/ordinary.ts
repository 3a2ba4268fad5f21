const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/**
 * Common drugs that are neither controlled nor in a class that the checks compare. Knowing them is what lets
 * any other name be reported without a warning on every chart.
 */
export const ORDINARY_DRUGS = setOf(`
  abacavir abatacept abilify abiraterone acamprosate acarbose accutane acebutolol acetazolamide
  acetylcysteine aciphex actonel actos acyclovir adalimumab adapalene advair aimovig airsupra ajovy
  albendazole albuterol aldactone alendronate alendronic alfuzosin aliskiren allopurinol almotriptan
  alogliptin alosetron alphagan altace amantadine amaryl amiloride amiodarone amitiza amlodipine amoxicillin
  amoxil amphotericin ampicillin anastrozole anoro antabuse apixaban apremilast aprepitant aranesp aricept
  arimidex aripiprazole armour arnuity asenapine asmanex atazanavir atenolol atomoxetine atorvastatin
  atovaquone atrovent augmentin austedo auvelity avapro avodart azathioprine azelaic azelastine azithromycin
  bacitracin baclofen bactroban balsalazide basaglar beclomethasone bempedoic benazepril benicar benzocaine
  benzonatate benzoyl betamethasone betaxolol bethanechol bicalutamide biktarvy bimatoprost bisacodyl
  bisoprolol boniva botox breo brexpiprazole breztri brilinta brimonidine brinzolamide bromocriptine
  budesonide bumetanide bumex bupropion buspar buspirone bydureon byetta bystolic cabergoline calcipotriene
  calcitonin calcitriol campral canagliflozin candesartan capecitabine caplyta capsaicin carafate
  carbamazepine carbidopa carboplatin cardizem cardura cariprazine carvedilol catapres cefdinir cefuroxime
  celexa cellcept cephalexin chantix chlorhexidine chloroquine chlorthalidone chlorzoxazone cholestyramine
  cialis ciclesonide ciclopirox cilostazol cimetidine cinacalcet cipro ciprodex ciprofloxacin cisplatin
  citalopram clavulanate clavulanic cleocin clindamycin clobetasol clomid clomiphene clonidine clopidogrel
  clotrimazole clozapine clozaril colace colchicine colcrys colesevelam colestipol combigan combivent coreg
  cosentyx coumadin cozaar creon crestor cromolyn cyclen cyclophosphamide cyclosporine cymbalta cytomel
  dabigatran dapagliflozin dapsone darbepoetin darunavir decadron denosumab depakote descovy desmopressin
  desogestrel desonide desvenlafaxine desyrel deutetrabenazine dexamethasone dexilant dexlansoprazole
  dextromethorphan diflucan digoxin dihydroergotamine dilantin diltiazem diovan dipyridamole disulfiram
  divalproex docetaxel docusate dofetilide dolutegravir donepezil dorzolamide doxazosin doxycycline
  dronedarone drospirenone dulaglutide dulcolax dulera duloxetine duoneb dupilumab dupixent dutasteride
  dyazide econazole edoxaban efavirenz effexor effient eletriptan eliquis emgality empagliflozin
  emtricitabine enalapril enbrel enoxaparin entacapone entecavir entresto enzalutamide epinephrine epipen
  eplerenone epoetin erenumab ergotamine erythromycin escitalopram esomeprazole estrace estradiol etanercept
  ethambutol ethinyl ethosuximide etonogestrel evista evolocumab exelon exemestane exenatide ezetimibe
  famciclovir famotidine farxiga febuxostat felodipine femara fenofibrate fenofibric fetzima finasteride
  finerenone flagyl flecainide flomax flonase flovent fluconazole fludrocortisone flunisolide fluocinolone
  fluocinonide fluoroquinolones fluorouracil fluoxetine fluticasone fluvoxamine formoterol fosamax
  fremanezumab frovatriptan furosemide galantamine galcanezumab gemfibrozil gemtesa gentamicin geodon
  glatiramer glimepiride glipizide glucagon glucophage glucotrol glyburide granisetron griseofulvin
  guanfacine haldol haloperidol hctz heparin humalog humira humulin hydralazine hydrochlorothiazide
  hydrocortisone hydroxychloroquine hydroxyurea hyzaar ibandronate icosapent iloperidone imdur imiquimod
  imitrex imuran incruse indapamide inderal infliximab ingrezza insulin interferon intuniv invega invokana
  ipratropium irbesartan isoniazid isosorbide isotretinoin itraconazole ivabradine ivermectin jantoven
  janumet januvia jardiance junel kapvay keflex kenalog keppra ketoconazole kyleena labetalol lamictal
  lamisil lamivudine lamotrigine lanoxin lansoprazole lantus lasix latanoprost latuda leflunomide letrozole
  leucovorin leuprolide levalbuterol levaquin levemir levetiracetam levodopa levofloxacin levomilnacipran
  levonorgestrel levothyroxine levoxyl lexapro lidocaine lidoderm linaclotide linagliptin linezolid linzess
  liothyronine lipitor liraglutide lisinopril lithium lithobid loestrin lofexidine lopressor losartan
  loteprednol lotrel lovastatin lovaza lovenox loxapine lubiprostone lumateperone lumigan lupron lurasidone
  luvox macrobid macrodantin macrolide macrolides maxalt maxzide medrol medroxyprogesterone megestrol
  memantine mercaptopurine mesalamine metaxalone metformin methenamine methimazole methotrexate methyldopa
  methylprednisolone metoclopramide metolazone metoprolol metronidazole mexiletine micardis miconazole
  midodrine milnacipran minipress minocycline minoxidil mirabegron mirapex mirena mirtazapine misoprostol
  mometasone montelukast mounjaro mupirocin mycophenolate myrbetriq nadolol namenda naratriptan nasacort
  nasonex nateglinide nebivolol nefazodone nexium nexplanon nicardipine nicoderm nicorette nicotine
  nifedipine nitrofurantoin nitroglycerin nitrostat norelgestromin norethindrone norgestimate norgestrel
  norvasc novolin novolog nurtec nuvaring nystatin olanzapine olmesartan olodaterol olopatadine omeprazole
  omnicef ondansetron orlistat ortho oseltamivir otezla oxaliplatin oxcarbazepine ozempic paclitaxel
  paliperidone pancrelipase pantoprazole paroxetine patiromer paxil paxlovid pcn penicillin pentoxifylline
  pepcid permethrin phenazopyridine phenelzine phenytoin pilocarpine pimavanserin pimecrolimus pimozide
  pindolol pioglitazone plaquenil plavix plecanatide pradaxa pramipexole prasugrel pravachol pravastatin
  prazosin prednisolone prednisone premarin prevacid prilosec prinivil pristiq proair probenecid procardia
  progesterone prograf prolia prometrium propafenone propecia propranolol propylthiouracil proscar protonix
  proventil provera prozac prucalopride pulmicort pyridium pyridostigmine qelbree quetiapine quinolones
  qulipta qvar rabeprazole raloxifene raltegravir ramelteon ramipril ranexa ranitidine ranolazine rasagiline
  reglan remeron remicade repaglinide repatha requip restasis rexulti rifampin rifaximin rimegepant rinvoq
  risedronate risperdal risperidone ritonavir rivaroxaban rivastigmine rizatriptan rocephin roflumilast
  ropinirole rosuvastatin rozerem rybelsus sacubitril salmeterol saphris savella saxagliptin saxenda
  selegiline semaglutide senna sennosides senokot seroquel sertraline sevelamer sildenafil silodosin
  simvastatin sinemet singulair sirolimus sitagliptin skelaxin skyrizi sofosbuvir sotalol spiriva
  spironolactone sprintec stelara stiolto strattera sucralfate sumatriptan symbicort synthroid tacrolimus
  tadalafil tamiflu tamoxifen tamsulosin tazarotene tegretol telmisartan tenofovir tenormin terazosin
  terbinafine terconazole teriparatide tessalon tetrabenazine tetracyclines theophylline thiothixene thyroid
  ticagrelor timolol tinidazole tiotropium tirosint tirzepatide tizanidine tmp toprol torsemide toujeo
  tradjenta tranexamic tranylcypromine travoprost trazodone trelegy tresiba tretinoin triamcinolone
  triamterene tricor trileptal trimethoprim trintellix trulicity truvada ubrelvy ubrogepant uloric
  umeclidinium unithroid ursodiol valacyclovir valbenazine valganciclovir valproate valproic valsartan
  valtrex vardenafil varenicline vascepa vasotec venlafaxine ventolin verapamil viagra vibegron victoza
  viibryd vilanterol vilazodone viloxazine vortioxetine vraylar vytorin warfarin wegovy wellbutrin wixela
  xalatan xarelto xeljanz xifaxan xolair xopenex xulane yasmin yaz zafirlukast zanaflex zantac zepbound
  zestoretic zestril zetia zidovudine ziprasidone zithromax zocor zofran zoledronic zolmitriptan zoloft
  zomig zonisamide zovirax zpak zyloprim zyprexa
`);

/** Families whose naming stem no controlled drug comes near. `-olol` is not one: stanozolol has it. */
export const ORDINARY_STEMS =
  /^(\w+(cillins?|mycin|floxacin|cycline|pril|sartan|umab|tinib)|\w*statins?|ce(f|ph)\w{3,})$/;

/** Harmless on a medication list. As allergens they stay unchecked, since several are inactive ingredients. */
export const SUPPLEMENTS_AND_SUPPLIES = setOf(`
  acidophilus ascorbic ashwagandha biotin bismuth calcium centrum cholecalciferol chondroitin citracal
  coenzyme collagen coq cpap cranberry cyanocobalamin echinacea elderberry ergocalciferol ferric ferrous
  fiber fish flaxseed fluoride folate folic garlic ginkgo ginseng glucometer glucosamine glucose iron klor
  lactase lactobacillus lactulose lancet lancets lutein maalox magnesia magnesium melatonin metamucil
  methylfolate miralax multivitamin multivitamins mvi mylanta nebulizer needle needles niacin omega oxygen
  polyethylene potassium prenatal probiotic probiotics psyllium pyridoxine riboflavin saline selenium
  simethicone spacer strips syringe syringes tears thiamine tums turmeric vaccine vit vitamin vitamins zinc
`);

/** Salts, forms, routes, timings and reactions, which stand beside a name without being one. */
export const LABEL_WORDS = setOf(`
  acetate acid actuat actuation aerosol after alfa allergy anaphylaxis applicator arthritis artificial auto
  baby bedtime before besylate bid bromide buffered cap caplet caps capsule capsules carbonate chew chewable
  children chloride citrate coated con containing cough cream daily day days delayed depo dihydrate
  dipropionate disintegrating diskus dose drop drops drug drugs dry each ellipta empty enteric evening every
  extended extra eye film flexpen food for fumarate furoate gel glycol gram hcl hfa hives hour hours human
  hydrobromide hydrochloride inhalant inhalation inhale inhaler inject injectable injection injector
  intolerance intrauterine itching kit kwikpen liquid lotion low maleate max maximum mcg mdi meals
  medication meq mesylate metered monohydrate morning mouth mucosal nasal nausea nda needed night nightly
  nostril nostrils ointment once one ophthalmic oral otc otic oxide pack pain patch pen per phosphate pill
  pills powder prefilled prn product propionate puff puffs qam qhs qid rash rectal regular release respimat
  sodium softgel solostar solution spray sprays stomach strength subcutaneous sublingual substance succinate
  sulfate suppository suspension swelling syrup system tab tablet tablets tabs take takes tartrate test the
  three tid times topical transdermal tri twice two unit units unt upset vaginal vomiting water weekly
`);
