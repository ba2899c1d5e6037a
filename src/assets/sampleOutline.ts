export const SAMPLE_OUTLINE_TEXT = `
Intentional torts
    Intent
        D acts w/ purpose or substantial certainty of the result
        Garratt v. Dailey: even a young child can have the required intent
        Transferred intent: D aims at one person or tort and commits another
    Battery
        D intends a harmful or offensive contact
        Contact w/ P's body or something closely connected to it
        P need not be aware of the contact
    Assault
        D intends to cause apprehension of imminent contact
        P reasonably apprehends it; fear is not required
        Words alone are usually not enough
    False imprisonment
        D intends to confine P w/in a bounded area
        No reasonable means of escape known to P
        P is aware of the confinement or harmed by it
    IIED
        Extreme and outrageous conduct
        Intent or recklessness
        Severe emotional distress results
    Defenses
        Consent: express or implied, and limited to its scope
        Self-defense: reasonable force against an imminent threat
        Private necessity: D may enter P's land but pays for actual damage
Negligence
    Duty
        D owes P a duty of reasonable care when harm to P is foreseeable
        Palsgraf v. Long Island R.R.: P must be w/in the zone of danger
        No general duty to rescue
        Exceptions to the no-rescue rule
            Special relationship b/w D and P
            D created the peril
            D voluntarily began to help
    Breach
        Reasonable person standard is objective
        Hand formula: breach if the burden of precaution is less than probability times loss
        Custom is evidence of due care, but not conclusive
        Negligence per se
            D violated a safety statute w/o excuse
            P is in the class that the statute protects
            Harm is the type that the statute aims to prevent
        Res ipsa loquitur
            Accident does not ordinarily happen w/o negligence
            D controlled the instrumentality
            P did not cause the accident
    Actual cause
        But-for test: harm would not have occurred w/o D's act
        Multiple sufficient causes: ask if D's act was a substantial factor
        Summers v. Tice: burden shifts to two negligent Ds when only one caused the harm
    Proximate cause
        The type of harm must be foreseeable, but not its extent
        Eggshell skull rule: D takes P as D finds P
        Superseding cause: an unforeseeable intervening act cuts off liability
        Rescuers are foreseeable b/c danger invites rescue
    Damages
        P must prove actual harm
        P must take reasonable steps to mitigate
        Punitive damages need willful, wanton or malicious conduct
    Defenses
        Contributory negligence: any fault of P bars recovery in a few jxs
        Pure comparative fault: recovery falls by P's share of fault
        Modified comparative fault: P is barred at 50 or 51 percent
        Assumption of risk: P knowingly and voluntarily accepts the danger
Strict liability
    Animals
        Wild animals: SL for harm from their dangerous propensities
        Domestic animals: SL if the owner had reason to know of an abnormal danger
    Abnormally dangerous activities
        High risk of serious harm even w/ reasonable care
        Not a matter of common usage
Products liability
    D must be a commercial seller; no privity of K is needed
    Types of defect
        Manufacturing: product departs from its intended design
        Design: a reasonable alternative would have reduced the risk
        Warning: no adequate notice of a foreseeable risk
    Defect existed when the product left D's control
    Foreseeable misuse is no defense
Vicarious liability
    Respondeat superior: employer answers for torts w/in the scope of employment
    Frolic vs. detour: only a minor deviation stays w/in the scope
    Generally no liability for independent contractors
`
