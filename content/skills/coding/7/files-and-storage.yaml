order: 3
title: "الملفات والمجلدات | Fichiers et dossiers | Files and folders"
remedial: "coding-6-binary-numbers"
picture: "open-file-folder"
explanation: "للملف اسم وامتداد يدل على نوعه. تنظم المجلدات في شجرة، ويحدد المسار مكان الملف. يقاس الحجم بالبايت (8 بتات)، وكل وحدة تساوي 1000 مرة سابقتها: ko ثم Mo ثم Go. | Un fichier a un nom et une extension qui indique son type. Les dossiers forment une arborescence, et le chemin situe le fichier. La taille se compte en octets (8 bits), puis par 1000 : ko, Mo, Go. | A file has a name and an extension that shows its type. Folders form a tree, and a path locates the file. Size is counted in bytes (8 bits), then in steps of 1000: kB, MB, GB."
example: "في المسار `D:\\photos\\fes.jpg`، الملف `fes.jpg` صورة توجد في المجلد `photos`. | Dans `D:\\photos\\fes.jpg`, le fichier `fes.jpg` est une image du dossier `photos`. | In `D:\\photos\\fes.jpg`, the file `fes.jpg` is an image in the folder `photos`."
items:
  - table:
      columns: [level, file, extension, right, wrong1, wrong2]
      rows:
        - [1, "atlas.jpg", ".jpg", "صورة | une image | an image", "صوت | un son | a sound", "نص | un texte | a text"]
        - [1, "radio.mp3", ".mp3", "صوت | un son | a sound", "فيديو | une vidéo | a video", "صورة | une image | an image"]
        - [1, "match.avi", ".avi", "فيديو | une vidéo | a video", "صورة | une image | an image", "نص | un texte | a text"]
        - [1, "notes.txt", ".txt", "نص | un texte | a text", "صوت | un son | a sound", "صورة | une image | an image"]
        - [1, "logo.png", ".png", "صورة | une image | an image", "فيديو | une vidéo | a video", "صوت | un son | a sound"]
        - [2, "video.wav", ".wav", "صوت | un son | a sound", "فيديو | une vidéo | a video", "صورة | une image | an image"]
        - [2, "photo.odt", ".odt", "نص | un texte | a text", "صورة | une image | an image", "صوت | un son | a sound"]
    difficulty: "{level}"
    prompt: "ما نوع الملف `{file}`؟ | Que contient le fichier `{file}` ? | What kind of file is `{file}`?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "في `{file}`، المهم هو ما بعد النقطة. | Dans `{file}`, seul compte ce qui suit le point. | In `{file}`, only what follows the dot matters."
    explanation: "الامتداد `{extension}` يدل على ملف {right}. | L’extension `{extension}` indique {right}. | The extension `{extension}` indicates {right}."
  - table:
      columns: [level, file, right, wrong1, wrong2]
      rows:
        - [1, "tp.docx", "svt", "maths", "photos"]
        - [1, "safi.png", "photos", "svt", "2027"]
        - [1, "ex2.pdf", "maths", "svt", "photos"]
    difficulty: "{level}"
    prompt: "أي مجلد يحتوي مباشرة على `{file}`؟ | Quel dossier contient directement `{file}` ? | Which folder directly contains `{file}`?"
    code: |-
      D:
        2027
          maths
            ex1.pdf
            ex2.pdf
          svt
            tp.docx
        photos
          fes.jpg
          rabat.jpg
          safi.png
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أصعد من `{file}` إلى أول سطر أقل إزاحة. | Remonte de `{file}` jusqu’à la première ligne moins décalée. | Go up from `{file}` to the first line that is less indented."
    explanation: "`{file}` مزاح بمستوى واحد تحت `{right}`. | `{file}` est décalé d’un niveau sous `{right}`. | `{file}` is indented one level under `{right}`."
  - table:
      columns: [level, size, result]
      rows:
        - [2, 3, 3000]
        - [2, 2.5, 2500]
        - [3, 0.7, 700]
    difficulty: "{level}"
    prompt: "حجم صورة ${size} Mo$. ما حجمها بالوحدة ko؟ نأخذ $1 Mo = 1000 ko$. | Une photo pèse {size} Mo. Combien cela fait-il de ko ? On prend 1 Mo = 1000 ko. | A photo takes {size} MB. How many kB is that? Use 1 MB = 1000 kB."
    number: "{result}"
    hint: "الوحدة أصغر، فالعدد أكبر. | L’unité est plus petite, donc le nombre est plus grand. | The unit is smaller, so the number is larger."
    explanation: "${size} × 1000 = {result}$"
  - difficulty: 2
    prompt: "أي عملية تنقل ملفا دون ترك نسخة في مكانه؟ | Quelle opération déplace un fichier sans laisser de copie ? | Which operation moves a file without leaving a copy?"
    answer: "قص ثم لصق | couper, puis coller | cut, then paste"
    distractors:
      - "نسخ ثم لصق | copier, puis coller | copy, then paste"
      - "فتح ثم إغلاق | ouvrir, puis fermer | open, then close"
    hint: "يجب أن يبقى ملف واحد في النهاية. | Il ne doit rester qu’un fichier à la fin. | Only one file must remain at the end."
    explanation: "القص ينقل الأصل، والنسخ ينشئ ملفا ثانيا. | Couper déplace l’original ; copier crée un second fichier. | Cutting moves the original; copying makes a second file."
  - table:
      columns: [level, file, right, wrong1, wrong2]
      rows:
        - [3, "ex1.pdf", "D:\\2027\\maths", "D:\\maths\\2027", "D:\\2027\\svt"]
        - [3, "fes.jpg", "D:\\photos", "D:\\2027\\photos", "D:\\svt\\photos"]
        - [3, "tp.docx", "D:\\2027\\svt", "D:\\maths\\svt", "D:\\svt\\2027"]
    difficulty: "{level}"
    prompt: "ما مسار المجلد الذي يوجد فيه `{file}`؟ | Quel est le chemin du dossier de `{file}` ? | What is the path of the folder that holds `{file}`?"
    code: |-
      D:
        2027
          maths
            ex1.pdf
            ex2.pdf
          svt
            tp.docx
        photos
          fes.jpg
          rabat.jpg
          safi.png
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أنطلق من القرص وأنزل نحو `{file}` مستوى بعد مستوى. | Pars du disque et descends vers `{file}`, niveau par niveau. | Start at the drive and go down to `{file}`, one level at a time."
    explanation: "يذكر المسار المجلدات من الجذر إلى الملف: `{right}`. | Le chemin cite les dossiers de la racine au fichier : `{right}`. | A path lists the folders from the root to the file: `{right}`."
  - difficulty: 3
    prompt: "كم ملفا في المجلد `2027` ومجلداته الفرعية؟ | Combien de fichiers y a-t-il dans `2027` et ses sous-dossiers ? | How many files are in `2027` and its subfolders?"
    code: |-
      D:
        2027
          maths
            ex1.pdf
            ex2.pdf
          svt
            tp.docx
        photos
          fes.jpg
          rabat.jpg
          safi.png
    number: 3
    hint: "لا أعد المجلدات، وأنتبه إلى مستوى `photos`. | Ne compte pas les dossiers, et regarde le niveau de `photos`. | Do not count folders, and check the level of `photos`."
    explanation: "ملفان في `maths` وملف في `svt`. أما `photos` فخارج `2027`. | Deux dans `maths` et un dans `svt`. `photos` est hors de `2027`. | Two in `maths` and one in `svt`. `photos` is outside `2027`."
  - table:
      columns: [level, first, second, third, fourth, sizes]
      rows:
        - - 4
          - "900 ko | 900 ko | 900 kB"
          - "4 Mo | 4 Mo | 4 MB"
          - "650 Mo | 650 Mo | 650 MB"
          - "2 Go | 2 Go | 2 GB"
          - "0,9 < 4 < 650 < 2000 | 0,9 < 4 < 650 < 2000 | 0.9 < 4 < 650 < 2000"
        - - 4
          - "80 ko | 80 ko | 80 kB"
          - "3 Mo | 3 Mo | 3 MB"
          - "5000 ko | 5000 ko | 5000 kB"
          - "1 Go | 1 Go | 1 GB"
          - "0,08 < 3 < 5 < 1000 | 0,08 < 3 < 5 < 1000 | 0.08 < 3 < 5 < 1000"
    difficulty: "{level}"
    prompt: "أرتب هذه الأحجام تزايديا. | Range ces tailles dans l’ordre croissant. | Put these sizes in ascending order."
    sequence: ["{first}", "{second}", "{third}", "{fourth}"]
    hint: "أكتب كل الأحجام بالوحدة نفسها. | Écris toutes les tailles dans la même unité. | Write all the sizes in the same unit."
    explanation: "بالوحدة Mo: ${sizes}$. | En Mo : ${sizes}$. | In MB: ${sizes}$."
  - table:
      columns: [level, capacity, megabytes, size, result]
      rows:
        - [4, 2, 2000, 5, 400]
        - [4, 8, 8000, 250, 32]
    difficulty: "{level}"
    prompt: "كم ملفا حجمه ${size} Mo$ يسعه حيز فارغ قدره ${capacity} Go$؟ نأخذ $1 Go = 1000 Mo$. | Combien de fichiers de {size} Mo tiennent dans {capacity} Go libres ? On prend 1 Go = 1000 Mo. | How many {size} MB files fit in {capacity} GB of free space? Use 1 GB = 1000 MB."
    number: "{result}"
    hint: "أحول السعة قبل القسمة. | Convertis la capacité avant de diviser. | Convert the capacity before dividing."
    explanation: "${capacity} × 1000 = {megabytes}$\n${megabytes} ÷ {size} = {result}$"
  - difficulty: 4
    prompt: "تحذف ياسمين اختصارا من سطح المكتب. ماذا يحدث للملف الأصلي؟ | Yasmine supprime un raccourci du bureau. Que devient le fichier d’origine ? | Yasmine deletes a shortcut from the desktop. What happens to the original file?"
    answer: "يبقى في مكانه | il reste à sa place | it stays where it is"
    distractors:
      - "يذهب إلى السلة | il va à la corbeille | it goes to the bin"
      - "يمحى محتواه | son contenu est effacé | its content is erased"
    hint: "ماذا يحتوي الاختصار؟ | Que contient un raccourci ? | What does a shortcut contain?"
    explanation: "الاختصار رابط نحو الملف فقط. | Un raccourci n’est qu’un lien vers le fichier. | A shortcut is only a link to the file."
  - table:
      columns: [level, size, speed, megabytes, result]
      rows:
        - [5, 1.2, 20, 1200, 60]
        - [5, 3, 25, 3000, 120]
    difficulty: "{level}"
    prompt: "كم ثانية يستغرق نسخ ${size} Go$ بسرعة ${speed} Mo/s$؟ نأخذ $1 Go = 1000 Mo$. | Combien de secondes pour copier {size} Go à {speed} Mo/s ? On prend 1 Go = 1000 Mo. | How many seconds does it take to copy {size} GB at {speed} MB/s? Use 1 GB = 1000 MB."
    number: "{result}"
    hint: "أكتب حجم الملف بوحدة السرعة. | Écris la taille dans l’unité du débit. | Write the size in the unit that the speed uses."
    explanation: "${size} × 1000 = {megabytes}$\n${megabytes} ÷ {speed} = {result}$"
  - table:
      columns: [level, pattern, result, matches]
      rows:
        - [5, "*.pdf", 2, "`ex1.pdf`, `ex2.pdf`"]
        - [5, "*a*.*g", 2, "`rabat.jpg`, `safi.png`"]
    difficulty: "{level}"
    prompt: "في البحث، الرمز `*` يعوض أي عدد من الحروف. كم اسم ملف يطابق `{pattern}`؟ | Dans une recherche, `*` remplace n’importe quelle suite de caractères. Combien de noms de fichiers correspondent à `{pattern}` ? | In a search, `*` stands for any run of characters. How many file names match `{pattern}`?"
    code: |-
      D:
        2027
          maths
            ex1.pdf
            ex2.pdf
          svt
            tp.docx
        photos
          fes.jpg
          rabat.jpg
          safi.png
    number: "{result}"
    hint: "أقارن كل اسم بالأجزاء الثابتة من `{pattern}`. | Compare chaque nom aux parties fixes de `{pattern}`. | Compare each name with the fixed parts of `{pattern}`."
    explanation: "الأسماء المطابقة: {matches}. | Noms qui correspondent : {matches}. | Matching names: {matches}."
  - difficulty: 5
    prompt: "يغير عمر اسم `fes.jpg` إلى `fes.mp3`. ماذا يحتوي الملف الآن؟ | Omar renomme `fes.jpg` en `fes.mp3`. Que contient maintenant le fichier ? | Omar renames `fes.jpg` to `fes.mp3`. What does the file hold now?"
    answer: "معطيات الصورة نفسها | les mêmes données d’image | the same image data"
    distractors:
      - "صوتا مستخرجا من الصورة | un son tiré de l’image | a sound made from the image"
      - "لا شيء، صار فارغا | plus rien, il est vide | nothing, it is now empty"
    hint: "هل تغيير الاسم يمس المحتوى؟ | Renommer touche-t-il au contenu ? | Does renaming touch the content?"
    explanation: "الامتداد جزء من الاسم فقط. تغيير الصيغة يحتاج إلى برنامج تحويل. | L’extension n’est qu’une partie du nom. Changer de format demande une conversion. | The extension is only part of the name. Changing the format takes a conversion."
  - difficulty: 5
    prompt: "أي نسخة احتياطية تحمي بحثي إذا تعطل قرص الحاسوب؟ | Quelle sauvegarde protège ton exposé si le disque du PC tombe en panne ? | Which backup protects your project if the PC’s disk fails?"
    answer: "نسخة في مفتاح USB | une copie sur une clé USB | a copy on a USB drive"
    distractors:
      - "نسخة في مجلد آخر من القرص | une copie ailleurs sur ce disque | a copy elsewhere on that disk"
      - "اختصار في مفتاح USB | un raccourci sur une clé USB | a shortcut on a USB drive"
    hint: "يجب أن توجد المعطيات نفسها في مكانين مستقلين. | Les données elles-mêmes doivent être à deux endroits indépendants. | The data itself must be in two independent places."
    explanation: "النسخة الحقيقية على وسيط آخر هي وحدها التي تنجو من العطب. | Seule une vraie copie sur un autre support survit à la panne. | Only a real copy on another device survives the failure."
  - difficulty: 5
    prompt: "يصلني من مجهول مرفق اسمه `photo.jpg.exe`. ما نوعه؟ | Un inconnu t’envoie `photo.jpg.exe`. De quoi s’agit-il ? | A stranger sends you `photo.jpg.exe`. What is it?"
    answer: "برنامج قد يكون خطيرا | un programme à risque | a risky program"
    distractors:
      - "صورة مضغوطة | une image compressée | a compressed image"
      - "صورة عالية الدقة | une photo haute définition | a high-resolution photo"
    hint: "أي امتداد يعتمده النظام؟ | Quelle extension le système prend-il en compte ? | Which extension does the system go by?"
    explanation: "الامتداد الأخير `.exe` يدل على برنامج متنكر في صورة، فلا أفتحه. | La dernière extension, `.exe`, révèle un programme déguisé : ne l’ouvre pas. | The last extension, `.exe`, reveals a program in disguise: do not open it."
  - difficulty: 5
    prompt: "ننسخ المجلد `maths` ونلصقه في `photos`، ثم نحذف `svt`. كم ملفا في القرص الآن؟ | On copie le dossier `maths` dans `photos`, puis on supprime `svt`. Combien de fichiers le disque a-t-il alors ? | The folder `maths` is copied into `photos`, then `svt` is deleted. How many files are on the drive now?"
    code: |-
      D:
        2027
          maths
            ex1.pdf
            ex2.pdf
          svt
            tp.docx
        photos
          fes.jpg
          rabat.jpg
          safi.png
    number: 7
    hint: "نسخ مجلد أو حذفه يشمل محتواه. | Copier ou supprimer un dossier agit aussi sur son contenu. | Copying or deleting a folder also affects what is inside."
    explanation: "كانت 6 ملفات، وأضيف ملفان، وحذف ملف: $6 + 2 - 1 = 7$. | 6 fichiers au départ, 2 copiés, 1 supprimé : $6 + 2 - 1 = 7$. | 6 files at first, 2 copied, 1 deleted: $6 + 2 - 1 = 7$."
  - difficulty: 3
    prompt: "أين يذهب عادة ملف نحذفه من القرص الصلب؟ | Où va normalement un fichier supprimé du disque dur ? | Where does a file deleted from the hard disk normally go?"
    answer: "إلى سلة المحذوفات | dans la corbeille | to the recycle bin"
    distractors: ["إلى الحافظة | dans le presse-papiers | to the clipboard", "إلى سطح المكتب | sur le bureau | to the desktop"]
    hint: "يمكن استرجاعه قبل إفراغ هذا المكان. | On peut le restaurer tant que ce lieu n’est pas vidé. | It can be restored until this place is emptied."
    explanation: "تحتفظ السلة بالملف إلى أن نفرغها. | La corbeille garde le fichier jusqu’à ce qu’on la vide. | The recycle bin keeps the file until it is emptied."
